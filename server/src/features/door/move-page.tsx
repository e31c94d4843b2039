// A kiosk guest's page has one holder at a time, so the host never has a link beside the guest's.
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import type { VNode } from 'preact';
import { hashCode, randomToken } from '../../access/codes';
import { Form } from '../../pages/form';
import { ShortPage } from '../../pages/short-page';
import { atomically, type Context } from '../../services';
import { confirmEmail, findMailedTo, forgetEmailsBeside } from '../guest-emails/guest-emails';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { issueLink } from '../private-links/issue-link';
import type { LinkPageContext } from '../private-links/link-page';
import { openLink } from '../private-links/open-link';
import { revokeLinks } from '../private-links/revoke-links';
import { lockVisit } from '../visits/lock-visit';
import { guestTokenFor, keepBrowserKey } from './guest-links';
import { WHAT_IS_SENT } from './guest-sections/email';

/** Gives the browser's own address for the page. */
export async function givePageToBrowser(
  context: Context,
  visitId: string,
  browserKey: string,
): Promise<string> {
  const token = guestTokenFor(context, browserKey, visitId);
  await issueLink(context, GUEST_VISIT, { subjectId: visitId, token });
  await context.db
    .updateTable('guestLinks')
    .set({ browserHash: hashCode(context, browserKey) })
    .where('id', '=', visitId)
    .where('browserHash', 'is not', null)
    .execute();
  return links.guestVisit(token);
}

export function OfferToMove(): VNode {
  return (
    <ShortPage title="Your page is ready">
      <p class="muted">Confirm your email to open it, and to get {WHAT_IS_SENT}.</p>
      <p class="muted">A link to it in any other browser or inbox then stops working.</p>
      <Form name="confirm" submitLabel="Confirm my email" />
    </ShortPage>
  );
}

/** Leaves the page to this mailed link and this browser alone. */
export function movePage(request: LinkPageContext): Promise<string> {
  const { subjectId, token } = request.link;
  const browserKey = keepBrowserKey(request, randomToken());
  return atomically(request, async (context) => {
    await lockVisit(context, subjectId);
    // Another link may have taken the page while this one waited for its turn.
    const link = await openLink(context, GUEST_VISIT, token);
    const email = (await findMailedTo(context, link)) ?? refuse(NOT_FOUND);
    await confirmEmail(context, email);
    await forgetEmailsBeside(context, email);
    await revokeLinks(context, { subjectId, purpose: GUEST_VISIT.name });
    await issueLink(context, GUEST_VISIT, { subjectId, token });
    await givePageToBrowser(context, subjectId, browserKey);
    return links.guestVisit(token);
  });
}
