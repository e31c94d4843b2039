import { accountsApi } from '@open-house/contract/accounts/endpoints';
import {
  ApiError,
  isRefusal,
  isTemporary,
  SIGNED_OUT,
  UNREACHABLE,
} from '@open-house/contract/core/errors';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refresh } from '@/api/query-cache';
import { useSession, useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { eraseOutboxes } from '@/outbox/outbox';
import { discardMessage } from '@/outbox/queued-messages';
import { toast } from '@/ui/toast';

const NO_ANSWER = {
  ...UNREACHABLE,
  message: "No answer came, so we can't yet tell whether it was deleted. Try again to find out.",
};

export function useDeleteAccount(): () => Promise<void> {
  const { id } = useUser();
  const device = useDevice();
  const { connection, switchSession } = useSession();
  const [wasUnanswered, setUnanswered] = useState(false);
  const hasLeft = useRef(false);

  async function leave(): Promise<void> {
    if (hasLeft.current) return;
    hasLeft.current = true;
    for (const entry of connection.messageOutbox.entries.get())
      await discardMessage(device, connection.messageOutbox, entry);
    await eraseOutboxes(device, id);
    await switchSession(null);
    toast.success('Your account has been deleted.');
  }

  // The session goes with the account, so its end is the reply that was lost.
  const leaveNow = useEffectEvent(leave);
  useEffect(
    () => (wasUnanswered ? connection.isExpired.subscribe(() => void leaveNow()) : undefined),
    [wasUnanswered, connection],
  );

  return async () => {
    // What waits on this device can be sent only while the account exists.
    await connection.outbox.flush();
    try {
      await connection.call(accountsApi.deleteAccount);
    } catch (error) {
      if (!isTemporary(error) && !(wasUnanswered && isRefusal(error, SIGNED_OUT))) throw error;
      setUnanswered(true);
      await refresh(connection.queryClient, ['accounts']);
      if (!connection.isExpired.get()) throw new ApiError(NO_ANSWER);
    }
    await leave();
  };
}
