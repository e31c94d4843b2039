import type { Favorite } from '@open-house/contract/favorites/favorite';
import type { ReactElement, ReactNode } from 'react';
import { ListingCard } from '@/features/listings/listing-card';
import { Row } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { ReactionBadge } from './reaction-badge';

interface FavoriteCardProps {
  favorite: Favorite;
  corner?: ReactNode;
  children?: ReactNode;
}

export function FavoriteCard({ favorite, corner, children }: FavoriteCardProps): ReactElement {
  const { listing, feedback, reaction, note } = favorite;
  return (
    <ListingCard home={listing} corner={corner}>
      {(feedback ?? reaction) && (
        <Row wrap>
          {feedback && <Stars label="Overall" rating={feedback.overall} />}
          {reaction && <ReactionBadge reaction={reaction} />}
        </Row>
      )}
      {note && (
        <Text size="small" numberOfLines={2}>
          “{note}”
        </Text>
      )}
      {children}
    </ListingCard>
  );
}
