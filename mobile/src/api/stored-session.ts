import type { User } from '@open-house/contract/accounts/user';
import type { Device } from '@/device/device';

export interface StoredSession {
  user: User;
  /** Absent in a browser after a reload, where the cookie stands for it. */
  token?: string;
  /** The server has said so. It is remembered, so that a launch with no signal shows nothing either. */
  isExpired?: boolean;
}

type Stores = Pick<Device, 'storage' | 'secrets'>;

const USER_KEY = 'session:user';
const TOKEN_KEY = 'session-token';

/** The storage key of something kept for one account. Signing out erases it. */
export const accountKey = (accountId: string, name: string): string =>
  `account:${accountId}:${name}`;

const expiryKey = (accountId: string): string => accountKey(accountId, 'expired');

async function loadUser({ storage }: Pick<Stores, 'storage'>): Promise<User | null> {
  const json = await storage.getItem(USER_KEY);
  return json ? (JSON.parse(json) as User) : null;
}

/** Another tab may have signed out, and what it erased must not be written back. */
async function setIfSignedIn(
  { storage }: Stores,
  accountId: string,
  key: string,
  value: string,
): Promise<void> {
  if ((await loadUser({ storage }))?.id === accountId) await storage.setItem(key, value);
}

export async function loadSession({ storage, secrets }: Stores): Promise<StoredSession | null> {
  const [user, token] = await Promise.all([loadUser({ storage }), secrets.getItem(TOKEN_KEY)]);
  if (!user) return null;
  const isExpired = (await storage.getItem(expiryKey(user.id))) === 'true';
  return { user, token: token ?? undefined, isExpired };
}

export const saveExpiry = (stores: Stores, accountId: string, isExpired: boolean): Promise<void> =>
  setIfSignedIn(stores, accountId, expiryKey(accountId), String(isExpired));

export const saveUser = (stores: Stores, user: User): Promise<void> =>
  setIfSignedIn(stores, user.id, USER_KEY, JSON.stringify(user));

export async function saveSession(
  { storage, secrets }: Stores,
  { user, token }: StoredSession,
): Promise<void> {
  if (token)
    await Promise.all([secrets.setItem(TOKEN_KEY, token), storage.removeItem(expiryKey(user.id))]);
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
