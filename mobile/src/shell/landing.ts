import type { User } from '@open-house/contract/accounts/user';

/** Only an address inside the app, so that a crafted link cannot lead away after sign-in. */
export function ownRoute(next: unknown): string | undefined {
  return typeof next === 'string' && /^\/\w/.test(next) ? next : undefined;
}

/** The route, remembering where to go on to afterwards. */
export function withNext(route: string, next: string | undefined): string {
  return next ? `${route}?next=${encodeURIComponent(next)}` : route;
}

export function isSetUp({ role, agentProfile, buyerProfile }: User): boolean {
  return { agent: agentProfile !== null, buyer: buyerProfile !== null, seller: true }[role];
}

/** Where someone goes once they are signed in. */
export function landingFor(user: User, next?: string): string {
  return isSetUp(user) ? (next ?? `/${user.role}`) : withNext('/onboarding', next);
}
