import { router } from 'expo-router';
import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { useUserIfAny } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';
import { SafeArea } from '@/ui/safe-area';
import { GUTTER } from '@/ui/screen';
import { Skeleton } from '@/ui/states';
import { KioskContext, type Kiosk, type SetKiosk } from './kiosk-context';

// Its forms and its QR code would weigh on everyone's first screen.
const KioskScreen = lazy(async () => ({ default: (await import('./kiosk-screen')).KioskScreen }));

const loading = (
  <SafeArea style={{ margin: GUTTER }}>
    <Skeleton />
  </SafeArea>
);

function AccountKiosk({
  storageKey,
  children,
}: {
  storageKey: string;
  children: ReactNode;
}): ReactNode {
  const { storage } = useDevice();
  const [kiosk, showKiosk] = useState<Kiosk | null>();

  useEffect(() => {
    void storage
      .getItem(storageKey)
      .then((json) => JSON.parse(json ?? 'null') as Kiosk | null)
      .catch(() => null)
      .then(showKiosk);
  }, [storage, storageKey]);

  const setKiosk: SetKiosk = async (next) => {
    await (next
      ? storage.setItem(storageKey, JSON.stringify(next))
      : storage.removeItem(storageKey));
    showKiosk(next);
    // eslint-disable-next-line no-restricted-syntax -- The kiosk covers every screen.
    if (kiosk && !next) router.navigate(`/events/${kiosk.event.id}/console`);
  };

  // Until storage has answered, a reload must not flash the screen that was underneath.
  if (kiosk === undefined) return null;
  return (
    <KioskContext value={setKiosk}>
      {kiosk ? (
        <Suspense fallback={loading}>
          <KioskScreen kiosk={kiosk} />
        </Suspense>
      ) : (
        children
      )}
    </KioskContext>
  );
}

/** While the kiosk is on it stands in for the whole navigator, so there is nowhere to go back to. */
export function KioskLock({ children }: { children: ReactNode }): ReactNode {
  const user = useUserIfAny();
  if (!user) return children;
  return <AccountKiosk storageKey={accountKey(user.id, 'kiosk')}>{children}</AccountKiosk>;
}
