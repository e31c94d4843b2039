import { router, useUnstableGlobalHref } from 'expo-router';
import { useUserIfAny } from '@/api/session';
import { ownRoute, withNext } from '@/shell/landing';
import type { Action } from '@/ui/use-action';

interface Shopper {
  /** Agents get none of a buyer's controls. */
  isAgent: boolean;
  isBuyer: boolean;
  /** The action, or for someone signed out, the way to sign in and come back. */
  onceSignedIn: (action: Action) => Action;
}

export function useShopper(): Shopper {
  const user = useUserIfAny();
  const here = ownRoute(useUnstableGlobalHref());
  const isAgent = user?.role === 'agent';
  return {
    isAgent,
    isBuyer: user !== null && !isAgent,
    onceSignedIn: (action) => (user ? action : () => router.push(withNext('/welcome', here))),
  };
}
