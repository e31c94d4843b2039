// How a guest who signed in on the host's device gets their page. One pass serves both the QR code
// and the email, so the page is handed over once, and never to a second holder.
import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { later, MINUTE } from '@open-house/contract/core/time';
import { GUEST_HAS_LEFT, PAGE_TAKEN, PASS_SPENT } from '@open-house/contract/door/endpoints';
import { LINK_UNKNOWN } from '@open-house/contract/private-links/private-link';
import { hashCode, randomToken } from '../../access/codes';
import { param } from '../../access/rule';
import { lockName } from '../../db/locks';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { Form } from '../../pages/form';
import { ShortPage } from '../../pages/short-page';
import { atomically, type Context } from '../../services';
import type { EventGrant } from '../events/access';
import { leaveEmail } from '../guest-emails/leave-email';
import { claimLinks } from '../private-links/claim-links';
import { derivedToken } from '../private-links/issue-link';
import { findLink } from '../private-links/open-link';
import type { LinkPurpose } from '../private-links/purpose';
import { revokeLinks } from '../private-links/revoke-links';
import type { VisitRow } from '../visits/tables';
import { findGuestLink, guestTokenFor, keepBrowserKey } from './guest-links';
import { givePageToBrowser } from './move-page';

/** The kiosk ends the pass as its guest walks on. This is for when the server never hears of that. */
const AT_THE_KIOSK = 5 * MINUTE;

const KIOSK_PASS: LinkPurpose = { name: 'kiosk-pass', path: links.kioskPass, lasts: AT_THE_KIOSK };

type KioskRequest = Context & EventGrant & { ip: string; params: { visitId: string } };

function findGuestAtKiosk({
  db,
  now,
  event,
  params,
}: KioskRequest): Promise<Pick<VisitRow, 'id' | 'eventId' | 'checkedInAt'> | undefined> {
  return db
    .selectFrom('visits')
    .select(['id', 'eventId', 'checkedInAt'])
    .where((eb) => eb.and({ id: params.visitId, eventId: event.id, enteredByHost: true }))
    .where('arrivedAt', '>', later(now, -AT_THE_KIOSK))
    .executeTakeFirst();
}

/** Makes the page of a guest whom this host has just signed in, and gives the visit's id. */
async function openPage(context: KioskRequest): Promise<string> {
  const visit = (await findGuestAtKiosk(context)) ?? refuse(GUEST_HAS_LEFT);
  await context.db
    .insertInto('guestLinks')
    // No browser has this hash, but a link with none would count as claimed.
    .values({ ...visit, visitId: visit.id, browserHash: randomToken(), isExtra: true })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return visit.id;
}

/** A visit has one pass, however often it is asked for. Gives its token. */
async function claimPass(context: Context, subjectId: string): Promise<string> {
  const token = derivedToken(context, KIOSK_PASS, subjectId);
  await claimLinks(context, KIOSK_PASS, [{ subjectId, token }]);
  return token;
}

const lockPass = (context: Context, token: string): Promise<void> =>
  lockName(context, hashCode(context, token));

/** False if it was spent already. Call it in a transaction. */
async function spendPass(context: Context, visitId: string): Promise<boolean> {
  const token = await claimPass(context, visitId);
  await lockPass(context, token);
  const pass = await findLink(context, KIOSK_PASS, token);
  await revokeLinks(context, { subjectId: visitId, purpose: KIOSK_PASS.name });
  return pass?.status === 'active';
}

export async function issuePass(context: KioskRequest): Promise<{ url: string }> {
  const token = await claimPass(context, await openPage(context));
  return { url: context.publicUrl + links.kioskPass(token) };
}

export function mailGuestPage(request: KioskRequest, address: string): Promise<void> {
  return atomically(request, async (context) => {
    const visitId = await openPage(context);
    if (!(await spendPass(context, visitId))) refuse(PAGE_TAKEN);
    await leaveEmail(context, {
      address,
      visitId,
      subjectId: visitId,
      listingId: context.event.listingId,
    });
  });
}

/** It answers alike whether or not the guest took the page. */
export function endPass(request: KioskRequest): Promise<void> {
  return atomically(request, async (context) => {
    const visit = await findGuestAtKiosk(context);
    if (visit) await spendPass(context, visit.id);
  });
}

interface Pass {
  id: string;
  visitId: string;
  guestToken: string;
  /** This browser has used it, so a second tap or scan still leads to the page. */
  isTaken: boolean;
}

async function readPass(context: PageContext, browserKey: string): Promise<Pass> {
  const { id, subjectId, status } =
    (await findLink(context, KIOSK_PASS, param(context, 'passToken'))) ?? refuse(LINK_UNKNOWN);
  const guestToken = guestTokenFor(context, browserKey, subjectId);
  const isTaken = (await findGuestLink(context, guestToken)) !== undefined;
  if (!isTaken && status !== 'active') refuse(PASS_SPENT);
  return { id, visitId: subjectId, guestToken, isTaken };
}

export const kioskPassPage: PageRoute = {
  path: links.kioskPass(':passToken'),

  async show(context) {
    const { guestToken, isTaken } = await readPass(context, keepBrowserKey(context, randomToken()));
    if (isTaken) return links.guestVisit(guestToken);
    return (
      <ShortPage title="Your page is ready">
        <p class="muted">It has the home, its host and your feedback. This code works only once.</p>
        <Form submitLabel="Open my page" />
      </ShortPage>
    );
  },

  submit(request) {
    const browserKey = keepBrowserKey(request, randomToken());
    return atomically(request, async (context) => {
      await lockPass(context, param(context, 'passToken'));
      const { id, visitId } = await readPass(context, browserKey);
      await revokeLinks(context, { id });
      return givePageToBrowser(context, visitId, browserKey);
    });
  },
};
