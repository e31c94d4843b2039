import { formatMoney } from '@open-house/contract/core/money';
import { countOf } from '@open-house/contract/core/words';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { cautionsOf } from '@open-house/contract/net-sheets/net-sheet';
import { describeCall, offerCallsApi } from '@open-house/contract/offer-calls/endpoints';
import { offerComparisonsApi } from '@open-house/contract/offer-comparisons/endpoints';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { isInPlay, isOpen } from '@open-house/contract/offers/status';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileDown from 'lucide-react-native/icons/file-down';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useDownload } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { CallNotice } from '@/features/offer-calls/call-notice';
import { ComparisonLinks } from '@/features/offer-comparisons/comparison-links';
import { OffersTable } from '@/features/offer-comparisons/offers-table';
import { OfferLinks } from '@/features/offer-links/offer-links';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { BestAndFinalButton } from './best-and-final-button';
import { BackupNotices } from './closing-notices';
import { RouteOffers, type HomesOffers } from './route-offers';
import { OfferStatusBadge } from './status-badge';

function InPlay({ offers }: { offers: Offer[] }): ReactElement {
  const cautions = cautionsOf(offers);
  if (offers.length === 0)
    return (
      <Empty
        icon={Handshake}
        title="No open offers"
        hint="Each one shows here as soon as it comes in, with what it would leave the seller."
      />
    );
  return (
    <>
      {cautions.length > 0 && (
        <Notice tone="warning" title="Check the net sheet" text={cautions.join(' ')} />
      )}
      <OffersTable offers={offers} />
    </>
  );
}

function Ended({ offers }: { offers: Offer[] }): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <Section title="No longer open">
      <RowGroup>
        {offers.map((offer) => (
          <RouteRow
            key={offer.id}
            title={nameOf(offer)}
            detail={`${formatMoney(offer.price)}, netting ${formatMoney(offer.netToSeller)}`}
            badge={<OfferStatusBadge status={offer.status} />}
            route={`/listings/${offer.listing.id}/offers/${offer.id}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Tools({ listing, offers, isAgent }: HomesOffers): ReactElement {
  const { id: listingId, timeZone, status } = listing;
  const call = useRead(offerCallsApi.get, { listingId }).data?.call;
  const download = useDownload(offerComparisonsApi.pdf);
  return (
    <RowGroup>
      {isAgent && isOnMarket(status) && (
        <RouteRow
          icon={Hourglass}
          title="Call for offers"
          detail={call ? describeCall(call, timeZone) : 'Set a deadline and tell everyone'}
          route={`/listings/${listingId}/call-for-offers`}
        />
      )}
      <RouteRow
        icon={Calculator}
        title="Net sheet"
        detail="Commission, payoff and tax, at any price"
        route={`/listings/${listingId}/net-sheet`}
      />
      {offers.length > 0 && (
        <ListRow
          icon={FileDown}
          title="Comparison as a PDF"
          onPress={() => download({ listingId })}
        />
      )}
    </RowGroup>
  );
}

function Offers({ title, ...home }: HomesOffers & { title: string }): ReactElement {
  const { listing, offers, isAgent, onRefresh } = home;
  const listingId = listing.id;
  const takesOffers = isAgent && isOnMarket(listing.status);
  const open = offers.filter(isOpen);
  return (
    <Screen
      title={title}
      wide
      onRefresh={onRefresh}
      footer={
        takesOffers && (
          <Button
            icon={Plus}
            label="Type in an offer"
            onPress={() => router.push(`/listings/${listingId}/offers/new`)}
          />
        )
      }
    >
      <Panes>
        <Pane share={2}>
          <HomeHeading
            home={listing}
            detail={`${countOf(offers.length, 'offer')} · asking ${formatMoney(listing.price)}`}
          />
          {isAgent ? <BackupNotices listingId={listingId} /> : <CallNotice listing={listing} />}
          <InPlay offers={offers.filter(isInPlay)} />
          <Ended offers={offers.filter((offer) => !isInPlay(offer))} />
        </Pane>
        <Pane>
          {isAgent && open.length > 0 && <BestAndFinalButton listing={listing} offers={open} />}
          <Tools {...home} />
          {isAgent && (
            <Section title="No account needed">
              {takesOffers && <OfferLinks listingId={listingId} />}
              {!listing.sellerId && offers.length > 0 && (
                <Notice
                  tone="warning"
                  text="No seller is linked to this home. Send them a link, so that they see every offer."
                />
              )}
              <ComparisonLinks listingId={listingId} />
            </Section>
          )}
        </Pane>
      </Panes>
    </Screen>
  );
}

export function OffersScreen({ title }: { title: string }): ReactElement {
  return <RouteOffers title={title}>{(home) => <Offers title={title} {...home} />}</RouteOffers>;
}
