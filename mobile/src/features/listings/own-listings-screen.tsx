import { valuesOf } from '@open-house/contract/core/words';
import {
  LISTING_STATUSES,
  type ListingStatus,
  type OwnListingCard,
} from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { space } from '@/ui/theme';
import { ListingSummary } from './listing-summary';
import { NewListingButton } from './new-listing-button';
import { NextOpenHouse } from './next-open-house';
import { OtherAgentsHomes } from './other-agents-homes';
import { StatusBadge } from './status-badge';
import { useOwnListings } from './use-own-listings';

const TITLE = 'Listings';
const FULL_HEADER_WIDTH = 350;
const WHOSE = { all: 'All', own: 'Yours' };

function HomeCard({ home }: { home: OwnListingCard }): ReactElement {
  return (
    <Card
      onPress={() => router.push(`/listings/${home.id}/manage`)}
      style={{ flexGrow: 1, justifyContent: 'space-between', padding: space(3) }}
    >
      <ListingSummary home={home} />
      <Row wrap style={{ rowGap: space(1) }}>
        <StatusBadge status={home.status} />
        {home.listedBy && <Badge label="Hosting only" />}
        <NextOpenHouse {...home} />
      </Row>
    </Card>
  );
}

function ImportButton(): ReactElement {
  const button = { icon: FileUp, label: 'Import', onPress: () => router.push('/import-listings') };
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < FULL_HEADER_WIDTH ? (
    <IconButton {...button} />
  ) : (
    <Button kind="quiet" compact {...button} />
  );
}

function OwnListings(): ReactElement {
  const [status, setStatus] = useState<ListingStatus>();
  const { team } = useUser();
  const [whose, setWhose] = useState<keyof typeof WHOSE>('all');
  const { finder, ...list } = useOwnListings({
    status,
    may: whose === 'own' ? 'manage' : undefined,
  });
  return (
    <ListScreen
      {...list}
      wide
      title={TITLE}
      actions={
        <>
          <ImportButton />
          {team?.seat !== 'assistant' && <OtherAgentsHomes />}
        </>
      }
      footer={finder && <NewListingButton />}
      renderItem={(home) => <HomeCard home={home} />}
    >
      {team && team.seat !== 'assistant' && (
        <Segments label="Whose listings" options={WHOSE} value={whose} onChange={setWhose} />
      )}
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
    <VerifiedOnly title={TITLE} orAssistant>
      <OwnListings />
    </VerifiedOnly>
  );
}
