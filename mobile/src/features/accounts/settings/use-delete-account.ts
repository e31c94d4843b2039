import { accountsApi } from '@open-house/contract/accounts/endpoints';
import {
  ApiError,
  isRefusal,
  isTemporary,
  SIGNED_OUT,
  UNREACHABLE,
} from '@open-house/contract/core/errors';
import { refresh } from '@/api/query-cache';
import { useConnection, useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { deletionKey, useLeaveDeletedAccount } from './unanswered-deletion';

const NO_ANSWER = {
  ...UNREACHABLE,
  message: "No answer came, so we can't yet tell whether it was deleted. Try again to find out.",
};

export function useDeleteAccount(): () => Promise<void> {
  const { id } = useUser();
  const { storage } = useDevice();
  const connection = useConnection();
  const leave = useLeaveDeletedAccount();

  return async () => {
    // What waits on this device can be sent only while the account exists.
    await connection.outbox.flush();
    const key = deletionKey(id);
    const wasUnanswered = (await storage.getItem(key)) !== null;
    await storage.setItem(key, String(Date.now()));
    try {
      await connection.call(accountsApi.deleteAccount);
    } catch (error) {
      if (!isTemporary(error) && !(wasUnanswered && isRefusal(error, SIGNED_OUT))) {
        await storage.removeItem(key);
        throw error;
      }
      await refresh(connection.queryClient, ['accounts']);
      if (!connection.isExpired.get()) throw new ApiError(NO_ANSWER);
    }
    await leave(id);
  };
}
