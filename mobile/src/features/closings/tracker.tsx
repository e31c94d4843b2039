import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useDownload } from '@/api/writes';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { InviteBuyerCard, RemoveBuyerRow } from './buyer-rows';
import { ClosingCard } from './closing-card';
import { EndSaleButtons } from './end-sale-buttons';
import { MortgageSection, RiskNotice } from './mortgage-section';
import { StepsSection } from './steps-section';

export function Tracker({ title, closing }: { title: string; closing: Closing }): ReactElement {
  const { id: closingId, listing, status, yourRole, buyerName } = closing;
  const exportDates = useDownload(closingsApi.calendar);
  const isOpen = status === 'open';
  const canEdit = isOpen && yourRole === 'agent';
  const isSelling = yourRole === 'agent' || yourRole === 'seller';
  return (
    <Screen title={title}>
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
