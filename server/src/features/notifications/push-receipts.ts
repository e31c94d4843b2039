import { later, MINUTE } from '@open-house/contract/core/time';
import { enqueue, type Job } from '../../jobs/job';
import type { Context } from '../../services';
import { recordAnswers, type Ticket } from './push-answers';

/** By then nearly every receipt is ready. */
const RECEIPT_DELAY = 15 * MINUTE;

/** Records the receipts that are ready, and gives the tickets that still have none. */
export async function readReceipts(context: Context, tickets: Ticket[]): Promise<Ticket[]> {
  if (tickets.length === 0) return [];
  const receipts = await context.pushSender
    ?.readReceipts?.(tickets.map(({ receiptId }) => receiptId))
    .catch((err: unknown) => void context.log.error({ err }, 'push receipts could not be read'));
  const answered = tickets.flatMap(({ receiptId, ...push }) => {
    const receipt = receipts?.[receiptId];
    return receipt ? { ...push, ...receipt } : [];
  });
  await recordAnswers(context, answered);
  return tickets.filter(({ receiptId }) => !receipts?.[receiptId]);
}

/** One reading is enough for an ordinary push: the next push brings a new receipt. */
export const pushReceipts: Job<{ tickets: Ticket[] }> = {
  name: 'push-receipts',
  run: async (context, { tickets }) => void (await readReceipts(context, tickets)),
};

export async function readReceiptsLater(context: Context, tickets: Ticket[]): Promise<void> {
  const runAt = later(context.now, RECEIPT_DELAY);
  if (tickets.length > 0) await enqueue(context, pushReceipts, { tickets }, { runAt });
}
