import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { readMortgageClock } from '@open-house/contract/closings/mortgage-clock';
import { dayInWords, earlierOf } from '@open-house/contract/core/days';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useToday } from './use-today';

/** Gives a function that asks first, then closes the sale. */
export function useFinishSale({
  id: closingId,
  listing,
  mortgage,
  closingOn,
}: Closing): () => Promise<void> {
  const finish = useWrite(closingsApi.finish);
  const confirm = useConfirm();
  const today = useToday(listing);
  return async () => {
    const closedOn = earlierOf(today, closingOn);
    const caution = readMortgageClock(mortgage, closedOn, today).risk
      ? " By the loan's recorded dates, its waiting periods had not ended by then."
      : '';
    const isConfirmed = await confirm({
      title: 'Has the sale closed?',
      message: `The listing is marked closed as of ${dayInWords(closedOn)}, and this timeline can no longer change.${caution}`,
      action: 'Yes, it has closed',
    });
    if (!isConfirmed) return;
    await finish({ closingId });
    toast.success('Closed. Congratulations!');
  };
}

export function EndSaleButtons({ closing }: { closing: Closing }): ReactElement {
  const finishSale = useFinishSale(closing);
  const fallThrough = useWrite(closingsApi.fallThrough);
  const [isAsking, setAsking] = useState(false);

  async function end(relist: boolean): Promise<void> {
    setAsking(false);
    await fallThrough({ closingId: closing.id, relist });
    toast.success(relist ? 'The home is back on the market.' : 'The sale has ended.');
  }

  return (
    <Column gap={2}>
      <Button icon={KeyRound} label="Finish the closing" onPress={finishSale} />
      <Button kind="quiet" label="The sale fell through" onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet
          title="End this sale?"
          onClose={() => setAsking(false)}
          footer={
            <>
              <Button label="End it and return to active" onPress={() => end(true)} />
              <Button
                kind="secondary"
                label="End it and stay under offer"
                onPress={() => end(false)}
              />
            </>
          }
        >
          <Text color="muted">
            Everyone who follows it is told, and this can't be undone. Its timeline and disclosure
            records are kept. Stay under offer if you have a backup.
          </Text>
        </Sheet>
      )}
    </Column>
  );
}
