import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import type { FastifyReply } from 'fastify';
import { hashCode } from '../../access/codes';
import { consumer, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { setPrivateCookie } from '../../http/credentials';
import type { Context } from '../../services';
import type { GuestLink } from './tables';

const BROWSER_COOKIE = 'guest';
const BROWSER_MEMORY = 180 * DAY;
/** 132 bits. */
const TOKEN_LENGTH = 22;

export type BrowserContext = Context & { response: FastifyReply };

/** The secret by which the door page knows a browser again. */
export function readBrowserKey({ response }: BrowserContext): string | undefined {
  return response.request.cookies[BROWSER_COOKIE] || undefined;
}

/** Gives the browser this key unless it has one, and returns the one that it holds. */
export function keepBrowserKey(context: BrowserContext, newKey: string): string {
  const key = readBrowserKey(context) ?? newKey;
  setPrivateCookie(context, BROWSER_COOKIE, key, BROWSER_MEMORY);
  return key;
}

/** One browser has one link for an event, and so one visit, however often it signs in. */
export function guestTokenFor(context: Context, browserKey: string, eventId: string): string {
  return hashCode(context, `guest-link:${eventId}:${browserKey}`).slice(0, TOKEN_LENGTH);
}

export function findGuestLink(
  context: Context,
  guestToken: string,
): Promise<GuestLink | undefined> {
  return context.db
    .selectFrom('guestLinks')
    .selectAll()
    .where('tokenHash', '=', hashCode(context, guestToken))
    .executeTakeFirst();
}

export async function loadGuestLink(request: AccessRequest): Promise<GuestLink> {
  return (await findGuestLink(request, param(request, 'guestToken'))) ?? refuse(NOT_FOUND);
}

/** A buyer or a seller who has a guest's private link. */
export async function guestLinkHolder(
  request: AccessRequest,
): Promise<SignedIn & { link: GuestLink }> {
  return { ...consumer(request), link: await loadGuestLink(request) };
}
