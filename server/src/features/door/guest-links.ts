import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { hashCode } from '../../access/codes';
import { consumer, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { lookUp } from '../../db/look-up';
import { setPrivateCookie } from '../../http/credentials';
import type { Context } from '../../services';
import { findMailedTo } from '../guest-emails/guest-emails';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { findLink, openLink, type PrivateLink } from '../private-links/open-link';
import type { GuestLink } from './tables';

const BROWSER_COOKIE = 'guest';
const BROWSER_MEMORY = 180 * DAY;
/** 132 bits. */
const TOKEN_LENGTH = 22;

const CONFIRM_FIRST = { ...NOT_ALLOWED, message: 'Confirm your email on your page first.' };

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

/**
 * With an event's id, the browser's one usual link to that event, however often it signs in. With a
 * visit's id, an extra one.
 */
export function guestTokenFor(context: Context, browserKey: string, id: string): string {
  return hashCode(context, `guest-link:${id}:${browserKey}`).slice(0, TOKEN_LENGTH);
}

export function isFromThisBrowser(context: BrowserContext, { browserHash }: GuestLink): boolean {
  const browserKey = readBrowserKey(context);
  return browserKey !== undefined && hashCode(context, browserKey) === browserHash;
}

const IS_KIOSK_PAGE_SENT_ON = sql<boolean>`exists (
  select from visits where visits.id = guest_links.visit_id and entered_by_host and (
    select count(*) > 1 from private_links
    where subject_id = guest_links.id and purpose = ${GUEST_VISIT.name} and revoked_at is null
  )
)`;

const findById = lookUp((wanted, db) =>
  db
    .selectFrom('guestLinks')
    .selectAll()
    .select(IS_KIOSK_PAGE_SENT_ON.as('isSentOn'))
    .where('id', '=', wanted),
);

export async function findGuestLink(
  context: Context,
  guestToken: string,
): Promise<GuestLink | undefined> {
  const link = await findLink(context, GUEST_VISIT, guestToken);
  return link?.status === 'active' ? findById(context, link.subjectId) : undefined;
}

/**
 * Nothing while the link waits for `movePage`. Whoever mailed a kiosk guest's page on could be the
 * host, who must not see what the guest then does there.
 */
export async function findHeldPage(
  context: Context,
  link: PrivateLink,
): Promise<GuestLink | undefined> {
  const guestLink = (await findById(context, link.subjectId)) ?? refuse(NOT_FOUND);
  const email = guestLink.isSentOn && (await findMailedTo(context, link));
  return email && !email.confirmedAt ? undefined : guestLink;
}

export async function loadGuestLink(context: Context, link: PrivateLink): Promise<GuestLink> {
  return (await findHeldPage(context, link)) ?? refuse(CONFIRM_FIRST);
}

/** A buyer or a seller who has a guest's private link. */
export async function guestLinkHolder(
  request: AccessRequest,
): Promise<SignedIn & { link: GuestLink }> {
  const { caller } = consumer(request);
  const link = await openLink(request, GUEST_VISIT, param(request, 'guestToken'));
  return { caller, link: await loadGuestLink(request, link) };
}
