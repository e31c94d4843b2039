import type { Session, User } from '@open-house/contract/accounts/user';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/device/device';
import { useProvided } from '@/ui/use-provided';
import { Connection } from './connection';
import type { Subscribable } from './observable';
import { eraseSession, loadSession, saveSession } from './stored-session';

interface SessionControls {
  connection: Connection;
  /** Someone has signed in or out since the app started. */
  hasSwitched: boolean;
  /** Makes this the device's session, or with null leaves it with none. */
  switchSession: (session: Session | null, next?: string) => Promise<void>;
  /** Where that switch leads on to. No route can carry it, since switching resets the navigator. */
  next: string | undefined;
  forgetNext: () => void;
}

const SessionContext = createContext<SessionControls | undefined>(undefined);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const device = useDevice();
  const [connection, setConnection] = useState<Connection>();
  const [hasSwitched, setSwitched] = useState(false);
  const [next, setNext] = useState<string>();

  useEffect(() => {
    void loadSession(device)
      .catch(() => null)
      .then((session) => Connection.open(device, session))
      .then(setConnection);
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => foreground.remove();
  }, [device]);

  useEffect(() => () => connection?.close(), [connection]);

  if (!connection) return null;

  const switchSession: SessionControls['switchSession'] = async (session, wanted) => {
    const leaving = connection.user.get();
    connection.close();
    if (leaving && leaving.id !== session?.user.id) await eraseSession(device, leaving.id);
    if (session) await saveSession(device, session);
    setConnection(await Connection.open(device, session));
    setSwitched(true);
    setNext(wanted);
  };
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
