import type { User } from '@open-house/contract/accounts/user';
import type { RoutePath } from 'expo-router';
import { invitationAt } from './invitation-routes';
import type { Route } from './route';

/** Only an address inside the app, so that a crafted link cannot lead away after sign-in. */
export function ownRoute(next: unknown): Route | undefined {
  return typeof next === 'string' && /^\/\w/.test(next) ? (next as Route) : undefined;
}

/** The route, remembering where to go on to afterwards. */
export function withNext(route: Route & RoutePath, next: Route | undefined): Route {
  return next ? `${route}?next=${encodeURIComponent(next)}` : route;
}

export function isSetUp({ role, agentProfile, buyerProfile, team }: User): boolean {
  return { agent: Boolean(agentProfile ?? team), buyer: buyerProfile !== null, seller: true }[role];
}

/** Where someone goes once they are signed in. */
export function landingFor(user: User, next?: Route): Route {
  // Someone who has come to delete their account is not first asked to finish setting it up.
  if (next?.startsWith('/confirm-email') || next === '/delete-account') return next;
  return user.hasPausedLinks ? withNext('/paused-links', next) : startFor(user, next);
}

/** `landingFor`, once any questions about the account itself have been put. */
export function startFor(user: User, wanted?: Route): Route {
  // A search begun with no account carries on in the buyer's own tab.
  const next = user.role === 'buyer' ? ownRoute(wanted?.replace(/^\/search\b/, '/buyer')) : wanted;
  if (next && invitationAt(next)?.setsUp?.includes(user.role)) return next;
  return isSetUp(user) ? (next ?? `/${user.role}`) : withNext('/onboarding', next);
}
