import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Tag from 'lucide-react-native/icons/tag';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useAddToCalendar } from '@/features/events/use-add-to-calendar';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { RemoveBuyerRow } from './remove-buyer-row';
import { TermsSheet } from './terms-sheet';

function FellThroughRow({ closing }: { closing: Closing }): ReactElement {
  const fallThrough = useWrite(closingsApi.fallThrough);
  const [isAsking, setAsking] = useState(false);
  const isUnderOffer = closing.listing.status === 'under_offer';

  async function end(relist: boolean): Promise<void> {
    setAsking(false);
    await fallThrough({ closingId: closing.id, relist });
    toast.success(relist ? 'The home is back on the market.' : 'The closing has ended.');
  }

  return (
    <>
      <ListRow icon={Undo} title="The sale fell through" onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet
          title="End this closing?"
          onClose={() => setAsking(false)}
          footer={
            <>
              {closing.isListedHere && (
                <Button label="End it and relist" onPress={() => end(true)} />
              )}
              <Button
                kind="secondary"
                label={isUnderOffer ? 'End it and stay under offer' : 'End it'}
                onPress={() => end(false)}
              />
            </>
          }
        >
          <Text color="muted">
            Everyone who follows it is told, and this can't be undone. Its timeline and disclosure
            records are kept.{isUnderOffer && ' Stay under offer if you have a backup.'}
          </Text>
        </Sheet>
      )}
    </>
  );
}

export function ClosingRows({
  closing,
  canEdit,
}: {
  closing: Closing;
  canEdit: boolean;
}): ReactElement | null {
  const exportDates = useAddToCalendar(closingsApi.calendar);
  const [isEditingTerms, setEditingTerms] = useState(false);
  const { status, price, buyers, buyersAgent, isListedHere } = closing;
  const canRun = canEdit && closing.mayRun;
  const canCorrect = closing.mayKeep && status !== 'fell_through';
  const removable = isListedHere && buyersAgent ? [...buyers, buyersAgent] : buyers;
  if (!canCorrect && !isUnderWay(closing)) return null;
  return (
    <>
      <RowGroup>
        {status === 'open' && (
          <ListRow
            icon={CalendarPlus}
            title="Add the dates to your calendar"
            onPress={() => exportDates({ closingId: closing.id })}
          />
        )}
        {canEdit && (
          <RouteRow
            icon={CalendarClock}
            title="Move the closing date"
            route={`/closings/${closing.id}/move`}
          />
        )}
        {canCorrect && (
          <ListRow
            icon={Tag}
            title={price ? 'Correct the price or details' : 'Add the price'}
            onPress={() => setEditingTerms(true)}
          />
        )}
        {canRun &&
          removable.map((party) => (
            <RemoveBuyerRow key={party.id} closing={closing} party={party} />
          ))}
        {canRun && <FellThroughRow closing={closing} />}
      </RowGroup>
      {isEditingTerms && <TermsSheet closing={closing} onClose={() => setEditingTerms(false)} />}
    </>
  );
}
