import { router, useUnstableGlobalHref } from 'expo-router';
import { useUserIfAny } from '@/api/session';
import { useDevice } from '@/device/device';
import { keepPendingAction, type PendingAction } from '@/features/accounts/pending-action';
import { ownRoute, withNext } from '@/shell/landing';
import type { Action } from '@/ui/use-action';

// The router writes a cleared parameter out, and it would come back as a word.
const CLEARED_PARAMS = /\w+=undefined(&|$)/g;

interface Shopper {
  /** Agents get none of a buyer's controls. */
  isAgent: boolean;
  isBuyer: boolean;
  /** Comes back to this screen afterwards. */
  signIn: () => Promise<void>;
  /** The action, or for someone signed out, the way to sign in and then have `pending` done. */
  onceSignedIn: (action: Action, pending?: PendingAction) => Action;
}

export function useShopper(): Shopper {
  const user = useUserIfAny();
  const here = ownRoute(useUnstableGlobalHref().replace(CLEARED_PARAMS, ''));
  const isAgent = user?.role === 'agent';
  const { storage } = useDevice();

  async function signIn(action?: PendingAction): Promise<void> {
    router.push(withNext('/welcome', here));
    await keepPendingAction(storage, { action, route: here });
  }

  return {
    isAgent,
    isBuyer: user !== null && !isAgent,
    signIn,
    onceSignedIn: (action, pending) => (user ? action : () => signIn(pending)),
  };
}
