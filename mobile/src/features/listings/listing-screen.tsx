import { formatMoney } from '@open-house/contract/core/money';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { formatFacts, formatPlace, isOnMarket } from '@open-house/contract/listings/listing';
import type { ListingDetail } from '@open-house/contract/listings/listing-detail';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { EventCard } from '@/features/events/event-card';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { Reactions } from '@/features/favorites/reactions';
import { Gallery } from '@/features/photos/gallery';
import { Button } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { GUTTER, LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space, useIsWide } from '@/ui/theme';
import { DirectionsButton } from './directions-button';
import { ListedBy } from './listed-by';
import { ListingFacts } from './listing-facts';
import { ShareListingButton } from './share-listing-button';
import { StatusBadge } from './status-badge';

interface PartProps {
  listing: ListingDetail;
}

function Headline({ listing }: PartProps): ReactElement {
  return (
    <Column gap={0}>
      <Row wrap>
        <Text size="display">{formatMoney(listing.price)}</Text>
        {listing.status !== 'active' && <StatusBadge status={listing.status} />}
      </Row>
      <Text bold>{formatFacts(listing)}</Text>
      <Row gap={0} style={styles.address}>
        <Text color="muted" grow selectable>
          {`${listing.address}\n${formatPlace(listing)}`}
        </Text>
        <DirectionsButton home={listing} />
      </Row>
    </Column>
  );
}

function ComingEvents({ listing: { events, status } }: PartProps): ReactElement | null {
  if (events.length === 0 && !isOnMarket(status)) return null;
  return (
    <Section title="Come and see it">
      {events.map((event) => (
        <EventCard key={event.id} event={event} offersDirections={false} />
      ))}
      {events.length === 0 && (
        <Text color="muted">No open house is planned yet. Showings are by request.</Text>
      )}
    </Section>
  );
}

function About({ listing }: PartProps): ReactElement {
  return (
    <Section title="About this home">
      {listing.description !== '' && <Text selectable>{listing.description}</Text>}
      <ListingFacts listing={listing} />
      <Reactions listingId={listing.id} />
    </Section>
  );
}

function Body({ listing }: PartProps): ReactElement {
  const isWide = useIsWide();
  const lead = (
    <>
      <Gallery photoIds={listing.photos} style={isWide ? styles.framed : styles.fullBleed} />
      <Headline listing={listing} />
    </>
  );
  if (!isWide) {
    return (
      <>
        {lead}
        <ComingEvents listing={listing} />
        <About listing={listing} />
        <ListedBy agent={listing.agent} />
      </>
    );
  }
  return (
    <Row gap={8} align="flex-start">
      <Column gap={4} grow>
        {lead}
        <About listing={listing} />
      </Column>
      <Column gap={4} style={styles.aside}>
        <ComingEvents listing={listing} />
        <ListedBy agent={listing.agent} />
      </Column>
    </Row>
  );
}

function mainAction(
  { id, agentId, sellerId, status }: ListingDetail,
  userId?: string,
): ReactElement | null {
  const link = (label: string, screen: string): ReactElement => (
    <Button label={label} onPress={() => router.push(`/listings/${id}/${screen}`)} />
  );
  if (userId === agentId) return link('Manage listing', 'manage');
  if (userId === sellerId) return link('Visitors and feedback', 'activity');
  return isOnMarket(status) ? link('Request showing', 'request-showing') : null;
}

export function ListingScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(listingsApi.get, { listingId }, { keepOffline: true });
  const user = useUserIfAny();
  return (
    <LoadedScreen title="Listing" query={query}>
      {(listing) => (
        <Screen
          wide
          title={listing.address}
          actions={
            <>
              <ShareListingButton listing={listing} />
              <FavoriteButton listingId={listingId} />
            </>
          }
          footer={mainAction(listing, user?.id)}
          onRefresh={() => query.refetch()}
        >
          <Body listing={listing} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -GUTTER, marginTop: -space(2) },
  framed: { borderRadius: radius.card },
  address: { marginTop: space(1), marginRight: -space(3) },
  aside: { width: space(88) },
});
