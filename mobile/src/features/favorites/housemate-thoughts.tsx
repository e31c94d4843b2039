import type { Favorite } from '@open-house/contract/favorites/favorite';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ReactionBadge } from './reaction-badge';

export function HousemateThoughts({
  housemates,
  noteLines,
}: Pick<Favorite, 'housemates'> & { noteLines?: number }): ReactNode {
  return housemates.map(({ id, displayName, isFavorite, reaction, note }) => (
    <Column key={id} role="group" aria-label={displayName} gap={1}>
      <Row wrap gap={2}>
        <Text size="small" bold>
          {displayName}
        </Text>
        {isFavorite && <Badge icon={Heart} label="Saved" />}
        {reaction && <ReactionBadge reaction={reaction} />}
      </Row>
      {note && (
        <Text size="small" numberOfLines={noteLines}>
          “{note}”
        </Text>
      )}
    </Column>
  ));
}
