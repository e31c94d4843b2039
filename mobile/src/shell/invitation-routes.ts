import type { Role } from '@open-house/contract/accounts/user';
import type { Route } from './route';

interface InvitationRoute {
  /** Whom it is for. */
  role: Role;
  /** It completes "You're invited to". */
  purpose: string;
  /** The roles whose setup it answers, or makes needless. */
  setsUp?: Role[];
}

const INVITATION_ROUTES: Record<string, InvitationRoute> = {
  '/seller-invite': { role: 'seller', purpose: 'follow the sale of your home', setsUp: ['buyer'] },
  '/join-household': { role: 'buyer', purpose: 'look for a home together', setsUp: ['buyer'] },
  '/link-agent': { role: 'buyer', purpose: 'look for a home with your agent' },
  '/closings': { role: 'buyer', purpose: 'follow your purchase to its closing' },
  '/team/join': { role: 'agent', purpose: 'join a team', setsUp: ['agent'] },
  '/listings/join': { role: 'agent', purpose: 'share a listing' },
};

/** The kind of invitation whose link leads there, if any. */
export function invitationAt(route: Route | undefined): InvitationRoute | undefined {
  const [path = '', code] = route?.split('?code=') ?? [];
  return code ? INVITATION_ROUTES[path] : undefined;
}
