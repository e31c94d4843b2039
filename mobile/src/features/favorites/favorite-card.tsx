import type { Favorite } from '@open-house/contract/favorites/favorite';
import type { ReactElement, ReactNode } from 'react';
import { ListingCard } from '@/features/listings/listing-card';
import { Row } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { HousemateThoughts } from './housemate-thoughts';
import { ReactionBadge } from './reaction-badge';

interface FavoriteCardProps {
  favorite: Favorite;
  /** In a household, whose the first vote and note are. */
  owner?: string;
  corner?: ReactNode;
  children?: ReactNode;
}

export function FavoriteCard({
  favorite,
  owner,
  corner,
  children,
}: FavoriteCardProps): ReactElement {
  const { listing, feedback, reaction, note, housemates } = favorite;
  const byline = (feedback ?? reaction ?? note) && owner;
  return (
    <ListingCard home={listing} corner={corner}>
      {(feedback ?? reaction ?? byline) && (
        <Row wrap gap={2}>
          {byline && (
            <Text size="small" bold>
              {byline}
            </Text>
          )}
          {feedback && <Stars label="Overall" rating={feedback.overall} />}
          {reaction && <ReactionBadge reaction={reaction} />}
        </Row>
      )}
      {note && (
        <Text size="small" numberOfLines={2}>
          “{note}”
        </Text>
      )}
      <HousemateThoughts housemates={housemates} noteLines={2} />
      {children}
    </ListingCard>
  );
}
