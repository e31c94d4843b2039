import { valuesOf } from '@open-house/contract/core/words';
import { LISTING_STATUSES, type ListingStatus } from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { ListScreen } from '@/ui/list-screen';
import { ListingCard } from './listing-card';
import { useOwnListings } from './use-own-listings';

const TITLE = 'Listings';

function OwnListings(): ReactElement {
  const [status, setStatus] = useState<ListingStatus>();
  const { finder, ...list } = useOwnListings(status);
  return (
    <ListScreen
      {...list}
      wide
      title={TITLE}
      gap={6}
      actions={
        <Button
          kind="quiet"
          compact
          icon={FileUp}
          label="Import"
          onPress={() => router.push('/import-listings')}
        />
      }
      footer={
        <Button icon={Plus} label="New listing" onPress={() => router.push('/listings/new')} />
      }
      renderItem={(home) => (
        <ListingCard home={home} onPress={() => router.push(`/listings/${home.id}/manage`)} />
      )}
    >
      {finder && (
        <>
          {finder}
          <ChipRail>
            {valuesOf(LISTING_STATUSES).map((option) => (
              <Chip
                key={option}
                label={LISTING_STATUSES[option]}
                isOn={option === status}
                onPress={() => setStatus(option === status ? undefined : option)}
              />
            ))}
          </ChipRail>
        </>
      )}
    </ListScreen>
  );
}

export function OwnListingsScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <OwnListings />
    </VerifiedOnly>
  );
}
