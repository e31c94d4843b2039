import type { User } from '@open-house/contract/accounts/user';
import type { Device } from '@/device/device';

export interface StoredSession {
  user: User;
  /** Absent in a browser after a reload, where the cookie stands for it. */
  token?: string;
}

type Stores = Pick<Device, 'storage' | 'secrets'>;

const USER_KEY = 'session:user';
const TOKEN_KEY = 'session-token';

/** The storage key of something kept for one account. Signing out erases it. */
export const accountKey = (accountId: string, name: string): string =>
  `account:${accountId}:${name}`;

export async function loadSession({ storage, secrets }: Stores): Promise<StoredSession | null> {
  const [user, token] = await Promise.all([storage.getItem(USER_KEY), secrets.getItem(TOKEN_KEY)]);
  return user ? { user: JSON.parse(user) as User, token: token ?? undefined } : null;
}

export async function saveSession(
  { storage, secrets }: Stores,
  { user, token }: StoredSession,
): Promise<void> {
  if (token) await secrets.setItem(TOKEN_KEY, token);
  await storage.setItem(USER_KEY, JSON.stringify(user));
}

/** Leaves the outbox alone: what is unsent waits for this account to sign in again. */
export async function eraseSession({ storage, secrets }: Stores, accountId: string): Promise<void> {
  const kept = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(accountKey(accountId, '')),
  );
  await Promise.all([
    secrets.removeItem(TOKEN_KEY),
    ...[USER_KEY, ...kept].map((key) => storage.removeItem(key)),
  ]);
}
