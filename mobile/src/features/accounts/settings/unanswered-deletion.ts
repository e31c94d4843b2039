// The session goes with the account, so its end is the reply that a deletion never got.
import type { Connection } from '@/api/connection';
import { useSession } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';
import { eraseOutboxes } from '@/outbox/outbox';
import { discardMessage } from '@/outbox/queued-messages';
import { toast } from '@/ui/toast';

/** Holds the time of a request to delete the account, until its outcome is known. */
export const deletionKey = (accountId: string): string => accountKey(accountId, 'deletion-asked');

const left = new WeakSet<Connection>();

export function useLeaveDeletedAccount(): (accountId: string) => Promise<void> {
  const device = useDevice();
  const { connection, switchSession } = useSession();
  return async (accountId) => {
    if (left.has(connection)) return;
    left.add(connection);
    for (const entry of connection.messageOutbox.entries.get())
      await discardMessage(device, connection.messageOutbox, entry);
    await eraseOutboxes(device, accountId);
    await switchSession(null);
    toast.success('Your account has been deleted.');
  };
}
