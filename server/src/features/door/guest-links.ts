import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import type { FastifyReply } from 'fastify';
import { hashCode } from '../../access/codes';
import { consumer, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { setPrivateCookie } from '../../http/credentials';
import type { Context } from '../../services';
import { findLink, openLink, type PrivateLink } from '../private-links/open-link';
import type { LinkPurpose } from '../private-links/purpose';
import type { GuestLink } from './tables';

const BROWSER_COOKIE = 'guest';
const BROWSER_MEMORY = 180 * DAY;
/** 132 bits. */
const TOKEN_LENGTH = 22;

export const GUEST_VISIT: LinkPurpose = {
  name: 'guest-visit',
  path: links.guestVisit,
  lasts: null,
};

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

function guestLinkOf({ db }: Context, link: PrivateLink): Promise<GuestLink | undefined> {
  return db
    .selectFrom('guestLinks')
    .selectAll()
    .where('id', '=', link.subjectId)
    .executeTakeFirst();
}

export async function findGuestLink(
  context: Context,
  guestToken: string,
): Promise<GuestLink | undefined> {
  const link = await findLink(context, GUEST_VISIT, guestToken);
  return link && guestLinkOf(context, link);
}

export async function loadGuestLink(context: Context, link: PrivateLink): Promise<GuestLink> {
  return (await guestLinkOf(context, link)) ?? refuse(NOT_FOUND);
}

/** A buyer or a seller who has a guest's private link. */
export async function guestLinkHolder(
  request: AccessRequest,
): Promise<SignedIn & { link: GuestLink }> {
  const { caller } = consumer(request);
  const link = await openLink(request, GUEST_VISIT, param(request, 'guestToken'));
  return { caller, link: await loadGuestLink(request, link) };
}
