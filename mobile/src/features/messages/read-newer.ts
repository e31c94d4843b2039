import type { Output } from '@open-house/contract/core/endpoint';
import type { messagesApi } from '@open-house/contract/messages/endpoints';

export type Log = Output<typeof messagesApi.list>;

/** The end of a log is kept on the device, beside all else that must open with no signal. */
export const MOST_KEPT = 200;

/** Brings the end of a log up to date, by asking only for what follows it. */
export async function readNewer(
  known: Log | undefined,
  read: (after?: number) => Promise<Log>,
): Promise<Log> {
  if (!known || known.items.length > MOST_KEPT) return read();
  const newer = await read(known.items[0]?.position);
  if (newer.revision !== known.revision) return read();
  const leavesGap = newer.nextCursor !== null;
  return leavesGap ? newer : { ...known, items: [...newer.items, ...known.items] };
}
