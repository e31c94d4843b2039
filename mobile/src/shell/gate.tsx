import type { User } from '@open-house/contract/accounts/user';
import { Redirect, router, useFocusEffect, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useConnection, useObserved, useSession, useUserIfAny } from '@/api/session';
import { useDevice } from '@/device/device';
import { carryOutPendingAction } from '@/features/accounts/pending-action';
import { messageOf, toastProblem } from '@/ui/use-action';
import { landingFor, ownRoute, withNext } from './landing';
import type { Route } from './route';

export const SIGN_IN_ROUTES = ['welcome', 'sign-in', 'sign-up', 'phone-sign-in', 'reset-password'];
const PUBLIC_ROUTES = [
  'index',
  '+not-found',
  'search',
  'listings/[listingId]/index',
  'events/[eventId]/index',
];

/** A redirect that leaves no screen behind it to go back to. */
function StartOver({ href }: { href: Route }): null {
  useFocusEffect(
    useCallback(() => {
      if (router.canDismiss()) router.dismissAll();
      router.replace(href);
    }, [href]),
  );
  return null;
}

function ToSignIn({ route }: { route: '/welcome' | '/sign-in' }): ReactElement {
  const [wanted] = useState(ownRoute(useUnstableGlobalHref()));
  // Whoever signs in after a sign-out should not land on the last person's screen.
  const { hasSwitched } = useSession();
  return <StartOver href={withNext(route, hasSwitched ? undefined : wanted)} />;
}

/** After a move inside the app, the address is still the last screen's for one render. */
function OnceAt({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return `${useSegments().join('/')}/index`.startsWith(name) && children;
}

function ToLanding({ user, fallback }: { user: User; fallback?: Route }): ReactElement {
  const { connection, next, forgetNext } = useSession();
  const { storage } = useDevice();
  const [wanted] = useState(next ?? fallback);
  useEffect(forgetNext, [forgetNext]);
  useEffect(() => {
    carryOutPendingAction(storage, connection).catch((error) => toastProblem(messageOf(error)));
  }, [storage, connection]);
  return <StartOver href={landingFor(user, wanted)} />;
}

/** Nobody, once the session has ended elsewhere. */
function useSignedInUser(): User | null {
  const user = useUserIfAny();
  return useObserved(useConnection().isExpired) ? null : user;
}

interface GateProps {
  route: { name: string; params?: { next?: unknown } };
  children: ReactNode;
}

/** Wraps every screen. A screen needs an account unless it is listed here. */
export function Gate({ route, children }: GateProps): ReactNode {
  const user = useSignedInUser();
  const isKnown = useUserIfAny() !== null;
  if (SIGN_IN_ROUTES.includes(route.name)) {
    return user ? <ToLanding user={user} fallback={ownRoute(route.params?.next)} /> : children;
  }
  if (user || PUBLIC_ROUTES.includes(route.name)) return children;
  // A deletion ends the session a moment before its own screen signs out, and nobody should return there.
  if (isKnown && route.name === 'delete-account') return <StartOver href="/welcome" />;
  return (
    <OnceAt name={route.name}>
      <ToSignIn route={isKnown ? '/sign-in' : '/welcome'} />
    </OnceAt>
  );
}

export function StartScreen(): ReactElement {
  const user = useSignedInUser();
  return user ? <ToLanding user={user} /> : <Redirect href="/welcome" />;
}
