import type { Session, User } from '@open-house/contract/accounts/user';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState, Platform } from 'react-native';
import { useDevice } from '@/device/device';
import type { Route } from '@/shell/route';
import { toast } from '@/ui/toast';
import { useProvided } from '@/ui/use-provided';
import { Connection } from './connection';
import type { Subscribable } from './observable';
import { eraseSession, loadSession, saveSession, type StoredSession } from './stored-session';

interface SessionControls {
  connection: Connection;
  /** Someone has signed in or out since the app started. */
  hasSwitched: boolean;
  /** Makes this the device's session, or with null leaves it with none. */
  switchSession: (session: Session | null, next?: Route) => Promise<void>;
  /** Where that switch leads on to. No route can carry it, since switching resets the navigator. */
  next: Route | undefined;
  forgetNext: () => void;
}

const SessionContext = createContext<SessionControls | undefined>(undefined);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const device = useDevice();
  const [connection, setConnection] = useState<Connection>();
  const [hasSwitched, setSwitched] = useState(false);
  const [next, setNext] = useState<Route>();

  async function switchSession(session: StoredSession | null, wanted?: Route): Promise<void> {
    const leaving = connection?.user.get();
    connection?.close();
    if (leaving && leaving.id !== session?.user.id) {
      // A toast outlives the screens, and may hold this account's notification.
      toast.dismiss();
      await eraseSession(device, leaving.id);
    }
    if (session) await saveSession(device, session);
    setConnection(await Connection.open(device, session));
    setSwitched(true);
    setNext(wanted);
  }

  // Tabs share one session, so a tab left open must not go on showing someone who has signed out.
  const followOtherTabs = useEffectEvent(async () => {
    const session = await loadSession(device);
    if (!connection || session?.user.id === connection.user.get()?.id) return;
    // Having heard the server first, this tab is asking them to sign in again.
    // eslint-disable-next-line no-restricted-syntax -- Whatever is open must go.
    if (!session && connection.isExpired.get()) router.replace('/welcome');
    await switchSession(session);
  });

  useEffect(() => {
    void loadSession(device)
      .catch(() => null)
      .then((session) => Connection.open(device, session))
      .then(setConnection);
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active' && Platform.OS === 'web') void followOtherTabs();
    });
    return () => foreground.remove();
  }, [device]);

  useEffect(() => () => connection?.close(), [connection]);

  if (!connection) return null;

  const forgetNext = (): void => setNext(undefined);

  return (
    <SessionContext
      key={connection.id}
      value={{ connection, hasSwitched, switchSession, next, forgetNext }}
    >
      <QueryClientProvider client={connection.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useObserved<T>({ subscribe, get }: Subscribable<T>): T {
  return useSyncExternalStore(subscribe, get);
}

export const useSession = (): SessionControls => useProvided(SessionContext);
export const useConnection = (): Connection => useSession().connection;
export const useIsOffline = (): boolean => useObserved(useConnection().isOffline);
export const useUserIfAny = (): User | null => useObserved(useConnection().user);

/** For screens behind the sign-in gate. */
export function useUser(): User {
  const user = useUserIfAny();
  if (!user) throw new Error('This screen needs a signed-in user.');
  return user;
}
