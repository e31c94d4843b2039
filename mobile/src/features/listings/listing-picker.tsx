import type { ListingCard } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { ListScreen } from '@/ui/list-screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { HomeHeading } from './home-heading';
import { StatusBadge } from './status-badge';
import { useOwnListings, type ListingFilter } from './use-own-listings';

interface ListingPickerProps {
  title: string;
  prompt?: string;
  /** The right that the tool needs. */
  may?: ListingFilter['may'];
  /** Leaves out the homes that the agent only hosts at. */
  isOwn?: boolean;
  onPick: (listing: ListingCard) => unknown;
}

/** The first screen of a tool that works on one of the agent's listings. */
export function ListingPicker({
  title,
  prompt = 'Which home is it for?',
  may = 'manage',
  isOwn,
  onPick,
}: ListingPickerProps): ReactElement {
  const { finder, ...list } = useOwnListings({ may, isOwn });
  return (
    <ListScreen
      {...list}
      title={title}
      gap={2}
      renderItem={(home) => (
        <Card onPress={() => onPick(home)} style={{ padding: space(3) }}>
          <HomeHeading
            home={home}
            badge={home.status !== 'active' && <StatusBadge status={home.status} />}
          />
        </Card>
      )}
    >
      {finder && <Text color="muted">{prompt}</Text>}
      {finder}
    </ListScreen>
  );
}
