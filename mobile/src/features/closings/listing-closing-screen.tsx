import { closingsApi } from '@open-house/contract/closings/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { useLocalSearchParams } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen } from '@/ui/screen';
import { AcceptOfferForm } from './accept-offer-form';
import { Tracker } from './tracker';

export function ListingClosingScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(closingsApi.ofListing, { listingId }, { keepOffline: true });
  return (
    <LoadedScreen title={title} query={query}>
      {({ listing, closing, mayAcceptOffer }) => {
        if (mayAcceptOffer && isOnMarket(listing.status) && closing?.status !== 'open')
          return <AcceptOfferForm listing={listing} title={title} lastClosing={closing} />;
        if (closing)
          return <Tracker title={title} closing={closing} onRefresh={() => query.refetch()} />;
        const hint = mayAcceptOffer
          ? 'Once this listing is on the market, you can record an accepted offer here.'
          : "When the listing's agent records an accepted offer, every step to closing shows here.";
        return (
          <MessageScreen
            title={title}
            icon={Handshake}
            headline="No accepted offer yet"
            hint={hint}
          />
        );
      }}
    </LoadedScreen>
  );
}
