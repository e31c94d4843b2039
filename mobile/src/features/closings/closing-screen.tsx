import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useDownload } from '@/api/writes';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { ListRow, RowGroup } from '@/ui/list-row';
import { MessageScreen } from '@/ui/message-screen';
import { RouteRow } from '@/ui/route-row';
import { LoadedScreen, Screen } from '@/ui/screen';
import { AcceptOfferForm } from './accept-offer-form';
import { InviteBuyerCard, RemoveBuyerRow } from './buyer-rows';
import { ClosingCard } from './closing-card';
import { EndSaleButtons } from './end-sale-buttons';
import { MortgageSection, RiskNotice } from './mortgage-section';
import { StepsSection } from './steps-section';
import { WithClosing } from './with-closing';

const TITLE = 'Closing tracker';

function Tracker({ closing }: { closing: Closing }): ReactElement {
  const { id: closingId, listing, status, yourRole, buyerName } = closing;
  const exportDates = useDownload(closingsApi.calendar);
  const isOpen = status === 'open';
  const canEdit = isOpen && yourRole === 'agent';
  const isSelling = yourRole === 'agent' || yourRole === 'seller';
  return (
    <Screen title={TITLE}>
      <ClosingCard closing={closing} />
      {isOpen && <RiskNotice closing={closing} offersMove={canEdit} />}
      {canEdit && !buyerName && <InviteBuyerCard closing={closing} />}
      {isOpen && <PushPrompt reason="Get a reminder before each deadline." />}
      <StepsSection closing={closing} canEdit={canEdit} />
      {isOpen && <MortgageSection closing={closing} canEdit={canEdit} />}
      <RowGroup>
        <RouteRow
          icon={FileCheck}
          title={isSelling ? 'Disclosures' : 'Documents'}
          route={isSelling ? `/listings/${listing.id}/disclosures` : '/closings'}
        />
        {isOpen && (
          <ListRow
            icon={CalendarPlus}
            title="Add the dates to your calendar"
            onPress={() => exportDates({ closingId })}
          />
        )}
        {canEdit && (
          <RouteRow
            icon={CalendarClock}
            title="Move the closing date"
            route={`/closings/${closingId}/move`}
          />
        )}
        {canEdit && buyerName && <RemoveBuyerRow closingId={closingId} name={buyerName} />}
      </RowGroup>
      {canEdit && <EndSaleButtons closing={closing} />}
    </Screen>
  );
}

export function ClosingScreen(): ReactElement {
  return <WithClosing title={TITLE}>{(closing) => <Tracker closing={closing} />}</WithClosing>;
}

export function ListingClosingScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(closingsApi.ofListing, { listingId }, { keepOffline: true });
  const isAgent = useUser().role === 'agent';
  return (
    <LoadedScreen title={TITLE} query={query}>
      {({ listing, closing }) => {
        if (isAgent && isOnMarket(listing.status) && closing?.status !== 'open')
          return <AcceptOfferForm listing={listing} lastSale={closing} />;
        if (closing) return <Tracker closing={closing} />;
        const hint = isAgent
          ? 'Once this listing is on the market, you can record an accepted offer here.'
          : 'When your agent records an accepted offer, every step to closing shows here.';
        return (
          <MessageScreen
            title={TITLE}
            icon={Handshake}
            headline="No accepted offer yet"
            hint={hint}
          />
        );
      }}
    </LoadedScreen>
  );
}
