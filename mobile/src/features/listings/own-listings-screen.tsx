import { distanceInWords } from '@open-house/contract/core/days';
import { dayOf, type Instant } from '@open-house/contract/core/time';
import { countOf, dotted, valuesOf } from '@open-house/contract/core/words';
import {
  isOnMarket,
  LISTING_STATUSES,
  type ListingStatus,
  type OwnListingCard,
} from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { ListingSummary } from './listing-summary';
import { MoreWaysToAdd } from './more-ways-to-add';
import { NewListingButton } from './new-listing-button';
import { NextOpenHouse } from './next-open-house';
import { StatusBadge } from './status-badge';
import { useOwnListings } from './use-own-listings';

const TITLE = 'Listings';
const WHOSE = { all: 'All', own: 'Yours' };

/** "14 visits · Listed 9 days ago" */
function describeProgress(
  { status, visits, listedAt, listedBy, timeZone }: OwnListingCard,
  now: Instant,
): string {
  const since = distanceInWords(dayOf(listedAt, timeZone), dayOf(now, timeZone));
  return dotted(
    status !== 'draft' && visits !== null && countOf(visits, 'visit'),
    isOnMarket(status) && !listedBy && `Listed ${since}`,
  );
}

function HomeCard({ home }: { home: OwnListingCard }): ReactElement {
  const progress = describeProgress(home, useNow());
  return (
    <Card
      onPress={() => router.push(`/listings/${home.id}/manage`)}
      style={{ flexGrow: 1, padding: space(3) }}
    >
      <ListingSummary home={home} />
      <Row wrap style={{ rowGap: space(1) }}>
        <StatusBadge status={home.status} />
        {home.listedBy && <Badge label="Hosting only" />}
        <Text size="small" color="muted">
          {progress}
        </Text>
      </Row>
      <NextOpenHouse {...home} />
    </Card>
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
      actions={<MoreWaysToAdd />}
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
