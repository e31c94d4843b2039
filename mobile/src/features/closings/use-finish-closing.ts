import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { readMortgageClock } from '@open-house/contract/closings/mortgage-clock';
import { dayInWords, earlierOf } from '@open-house/contract/core/days';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { useToday } from './use-today';

/** Gives a function that asks first, then finishes the closing. */
export function useFinishClosing({
  id: closingId,
  listing,
  mortgage,
  closingOn,
  isListedHere,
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
      message: `${isListedHere ? 'The listing' : 'It'} is marked closed as of ${dayInWords(closedOn)}, and this timeline can no longer change.${caution}${closingOn < today ? ' If it closed later, move the closing date first.' : ''}`,
      action: 'Yes, it has closed',
    });
    if (!isConfirmed) return;
    await finish({ closingId });
    toast.success('Closed. Congratulations!');
  };
}
