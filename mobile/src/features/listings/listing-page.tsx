import { formatMoney } from '@open-house/contract/core/money';
import {
  formatFacts,
  formatPlace,
  isOnMarket,
  type ListingStatus,
} from '@open-house/contract/listings/listing';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { hidesPastTaxes } from '@open-house/contract/listings/past-taxes';
import { may } from '@open-house/contract/parties/parts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUserIfAny } from '@/api/session';
import { YourClosings } from '@/features/closings/your-closings';
import { HeardAnswers } from '@/features/concerns/heard-answers';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { Reactions } from '@/features/favorites/reactions';
import { LastVisit } from '@/features/history/last-visit';
import { HomeMap } from '@/features/map/home-map';
import { TalkAboutHome } from '@/features/messages/talk-about-home';
import { MonthlyPayment } from '@/features/monthly-payment/monthly-payment';
import { CallNotice } from '@/features/offer-calls/call-notice';
import { SendOfferButton } from '@/features/offers/send-offer-button';
import { Gallery, type GalleryProps } from '@/features/photos/gallery';
import { Mosaic } from '@/features/photos/mosaic';
import { PriceHistory } from '@/features/price-history/price-history';
import type { Route } from '@/shell/route';
import { Button } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Pane, Panes, useHasTwoPanes } from '@/ui/panes';
import { GUTTER, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import type { Action } from '@/ui/use-action';
import { CountyAppraiser } from './county-appraiser';
import { Description } from './description';
import { DirectionsButton } from './directions-button';
import { HiddenNotice } from './hidden-notice';
import { ListedBy } from './listed-by';
import { ListingFacts } from './listing-facts';
import { ReportListingButton } from './report-listing-button';
import { ShareListingButton } from './share-listing-button';
import { StatusBadge } from './status-badge';
import { WaysToVisit } from './ways-to-visit';

const STATUS_NOTES: Record<Exclude<ListingStatus, 'active'>, string> = {
  draft: 'Only its agents and sellers can see this draft.',
  under_offer: 'The seller has an offer. The home can still be visited.',
  closed: 'This home has been sold.',
  withdrawn: 'This home is no longer for sale.',
};

interface PartProps {
  listing: ListingDetail;
}

function Headline({ listing }: PartProps): ReactElement {
  const { status } = listing;
  return (
    <>
      <Column gap={0}>
        <Row wrap style={styles.price}>
          <Text size="display">{formatMoney(listing.price)}</Text>
          {status !== 'active' && <StatusBadge status={status} />}
        </Row>
        <Text bold>{formatFacts(listing)}</Text>
        <Row wrap gap={0} justify="space-between" style={styles.place}>
          <Text color="muted" selectable style={styles.address}>
            {`${listing.address}\n${formatPlace(listing)}`}
          </Text>
          <DirectionsButton home={listing} />
        </Row>
      </Column>
      <HiddenNotice listing={listing} />
      {status !== 'active' && <YourClosings listingId={listing.id} />}
      {status !== 'active' && <Notice text={STATUS_NOTES[status]} />}
      <CallNotice listing={listing} />
      <SendOfferButton listing={listing} />
      <HeardAnswers listing={listing} />
      <TalkAboutHome listing={listing} />
    </>
  );
}

function About({ listing }: PartProps): ReactElement {
  const user = useUserIfAny();
  const isShopping = user?.role !== 'agent' && listing.yourPart !== 'seller';
  return (
    <>
      <Section title="About this home">
        {listing.description !== '' && <Description text={listing.description} />}
        <ListingFacts listing={listing} />
        <HomeMap listing={listing} />
      </Section>
      {isShopping && (
        <Section title="Your take">
          <LastVisit listingId={listing.id} />
          <Reactions listingId={listing.id} />
        </Section>
      )}
    </>
  );
}

function Costs({ listing }: PartProps): ReactElement {
  return (
    <>
      {isOnMarket(listing.status) && <MonthlyPayment home={listing} />}
      {hidesPastTaxes(listing) && <CountyAppraiser appraisers={listing.appraisers} />}
      <PriceHistory listing={listing} />
    </>
  );
}

function photosOf({ id, photos }: ListingDetail): GalleryProps {
  return { photoIds: photos, onOpen: (index) => router.push(`/listings/${id}?photo=${index + 1}`) };
}

/** One tree at every width, so that turning a tablet keeps an open sheet and what was typed in it. */
function Body({ listing, action }: PartProps & { action: ReactElement | null }): ReactElement {
  const isWide = useHasTwoPanes();
  const hasMosaic = isWide && listing.photos.length > 1;
  return (
    <>
      {hasMosaic && <Mosaic {...photosOf(listing)} />}
      <Panes>
        <Pane share={3}>
          {!hasMosaic && (
            <Gallery {...photosOf(listing)} style={isWide ? styles.framed : styles.fullBleed} />
          )}
          <Headline listing={listing} />
          {!isWide && <WaysToVisit listing={listing} />}
          <About listing={listing} />
        </Pane>
        <Pane share={2}>
          {isWide && <WaysToVisit listing={listing}>{action}</WaysToVisit>}
          <ListedBy listing={listing} />
          <Costs listing={listing} />
          <ReportListingButton listing={listing} />
        </Pane>
      </Panes>
    </>
  );
}

function useMainAction({ id, yourPart, takesRequests }: ListingDetail): ReactElement | null {
  const link = (label: string, route: Route): ReactElement => (
    <Button label={label} onPress={() => router.push(route)} />
  );
  if (yourPart === 'seller') return link('Visitors and feedback', `/listings/${id}/activity`);
  if (may(yourPart, 'manage') || yourPart === 'assistant')
    return link('Manage listing', `/listings/${id}/manage`);
  return takesRequests ? link('Request showing', `/listings/${id}/request-showing`) : null;
}

export function ListingPage({
  listing,
  onRefresh,
}: PartProps & { onRefresh: Action }): ReactElement {
  const action = useMainAction(listing);
  const isWide = useHasTwoPanes();
  return (
    <Screen
      wide
      title={listing.address}
      actions={
        <>
          <ShareListingButton listing={listing} />
          <FavoriteButton listingId={listing.id} />
        </>
      }
      footer={!isWide && action}
      onRefresh={onRefresh}
    >
      <Body listing={listing} action={action} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -GUTTER, marginTop: -space(2) },
  framed: { borderRadius: radius.card },
  price: { rowGap: 0 },
  // The button's words line up with the page's edges, beside the address or under a long one.
  place: { marginTop: space(1), marginHorizontal: -space(3) },
  address: { paddingHorizontal: space(3) },
});
