import { lazy, Suspense, type ReactNode } from 'react';
import { useConnection, useObserved, useUserIfAny } from '@/api/session';

// Few ever see it, so it stays out of everyone's first screen.
const LockedOutScreen = lazy(async () => ({
  default: (await import('./locked-out-screen')).LockedOutScreen,
}));

/** These call only essential endpoints. An outbox may be waiting for a sign-in. */
const ALWAYS_OPEN = [
  'alerts/[alertId]',
  'outbox',
  'delete-account',
  'welcome',
  'sign-in',
  'phone-sign-in',
  'reset-password',
];

/** Stands in for a screen while the account is suspended or the app is too old. */
export function UnlessLockedOut({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  const needsUpdate = useObserved(useConnection().needsUpdate);
  const isLockedOut = useUserIfAny()?.isSuspended || needsUpdate;
  if (!isLockedOut || ALWAYS_OPEN.includes(name)) return children;
  return (
    <Suspense>
      <LockedOutScreen needsUpdate={needsUpdate} />
    </Suspense>
  );
}
