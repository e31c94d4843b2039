import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Undo from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useAddToCalendar } from '@/features/events/use-add-to-calendar';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

function RemoveBuyerRow({
  closingId,
  id: buyerId,
  name,
}: Closing['buyers'][number] & { closingId: string }): ReactElement {
  const removeBuyer = useWrite(closingsApi.removeBuyer);
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove the buyer?',
      message: `${name} loses this timeline, as does their agent unless another buyer shares them. What they acknowledged in the app stays in the record, but no longer counts.`,
      action: 'Remove',
    });
    if (isConfirmed) await removeBuyer({ closingId, buyerId });
  }
  return <ListRow icon={UserX} title="Remove the buyer" detail={name} onPress={remove} />;
}

function FellThroughRow({ closing }: { closing: Closing }): ReactElement {
  const fallThrough = useWrite(closingsApi.fallThrough);
  const [isAsking, setAsking] = useState(false);
  const isUnderOffer = closing.listing.status === 'under_offer';

  async function end(relist: boolean): Promise<void> {
    setAsking(false);
    await fallThrough({ closingId: closing.id, relist });
    toast.success(relist ? 'The home is back on the market.' : 'The sale has ended.');
  }

  return (
    <>
      <ListRow icon={Undo} title="The sale fell through" onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet
          title="End this sale?"
          onClose={() => setAsking(false)}
          footer={
            <>
              <Button label="End it and relist" onPress={() => end(true)} />
              <Button
                kind="secondary"
                label={isUnderOffer ? 'End it and stay under offer' : 'Only end it'}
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
  const runsSale = canEdit && closing.yourRole === 'agent';
  if (!canEdit && !isUnderWay(closing)) return null;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarPlus}
        title="Add the dates to your calendar"
        onPress={() => exportDates({ closingId: closing.id })}
      />
      {canEdit && (
        <RouteRow
          icon={CalendarClock}
          title="Move the closing date"
          route={`/closings/${closing.id}/move`}
        />
      )}
      {runsSale &&
        closing.buyers.map((buyer) => (
          <RemoveBuyerRow key={buyer.id} closingId={closing.id} {...buyer} />
        ))}
      {runsSale && <FellThroughRow closing={closing} />}
    </RowGroup>
  );
}
