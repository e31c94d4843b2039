// Signing out takes effect on the device at once. The server ends the session, clears the
// browser's cookie and drops the push token when it can be reached, which may be days later.
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { isRefusal, SIGNED_OUT } from '@open-house/contract/core/errors';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { loadSession } from '@/api/stored-session';
import type { Device } from '@/device/device';

const ACCOUNT_KEY = 'signed-out:account';
const TOKEN_KEY = 'signed-out-token';

export async function rememberSignOut(device: Device): Promise<void> {
  const session = await loadSession(device);
  if (session?.token) await device.secrets.setItem(TOKEN_KEY, session.token);
  if (session) await device.storage.setItem(ACCOUNT_KEY, session.user.id);
}

async function finishSignOut({ storage, secrets, serverUrl }: Device): Promise<null> {
  const accountId = await storage.getItem(ACCOUNT_KEY);
  if (!accountId) return null;
  const token = (await secrets.getItem(TOKEN_KEY)) ?? undefined;
  try {
    await createClient({ serverUrl, accountId, token })(accountsApi.signOut);
  } catch (error) {
    if (!isRefusal(error, SIGNED_OUT)) throw error;
  }
  await secrets.removeItem(TOKEN_KEY);
  await storage.removeItem(ACCOUNT_KEY);
  return null;
}

/** As a query, it is retried when the signal returns, and two callers share one attempt. */
export function finishingSignOut(device: Device): FetchQueryOptions<null> {
  return { queryKey: ['sign-out'], queryFn: () => finishSignOut(device) };
}
