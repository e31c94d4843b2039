import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { isRefusal, SIGNED_OUT } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useConnection, useUserIfAny } from '@/api/session';
import { useDevice } from '@/device/device';
import { deletionKey, useLeaveDeletedAccount } from './unanswered-deletion';

const ASK_EVERY_MS = 15_000;

/** An account that still answers this long after the request was not deleted. */
const SETTLED_AFTER = MINUTE;

/** Learns how an unanswered deletion ended, on whichever screen is open and after a restart. */
export function DeletionFinisher(): null {
  const { storage } = useDevice();
  const { call } = useConnection();
  const user = useUserIfAny();
  const leave = useLeaveDeletedAccount();

  /** False when no deletion is in doubt. */
  async function lookInto(accountId: string): Promise<boolean> {
    const key = deletionKey(accountId);
    const askedAt = await storage.getItem(key);
    if (!askedAt) return false;
    try {
      await call(accountsApi.me);
      if (Date.now() - Number(askedAt) > SETTLED_AFTER) await storage.removeItem(key);
    } catch (error) {
      // Meanwhile the request itself may have been refused.
      if (isRefusal(error, SIGNED_OUT) && (await storage.getItem(key))) await leave(accountId);
    }
    return true;
  }

  useQuery({
    queryKey: ['unanswered-deletion'],
    queryFn: user ? () => lookInto(user.id) : skipToken,
    refetchInterval: ({ state }) => state.data && ASK_EVERY_MS,
    meta: { topics: ['accounts'] },
  });
  return null;
}
