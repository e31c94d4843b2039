import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import { mailbox } from '@open-house/contract/guest-emails/mailbox';
import type { VNode } from 'preact';
import { validate } from '../../../http/read-request';
import { Form, TextField } from '../../../pages/form';
import { Notice } from '../../../pages/parts';
import { canSend } from '../../../senders/send-message';
import { confirmEmail, findMailedTo } from '../../guest-emails/guest-emails';
import { leaveEmail } from '../../guest-emails/leave-email';
import { mailedUrl, STOP_EMAILS } from '../../guest-emails/mailed-links';
import type { GuestSection } from './section';

export const WHAT_IS_SENT =
  'news of an offer, a price cut or an open house at this home, what its host writes to you, and one reminder to leave feedback';

/** Only the link that came by email shows this, so no other can tell that an address was left. */
export const confirmation: GuestSection = {
  name: 'confirm',
  async show(context) {
    const email = await findMailedTo(context, context.link);
    if (!email?.address) return null;
    return email.confirmedAt ? (
      <Notice tone="positive" title="Your email is confirmed">
        You'll get {WHAT_IS_SENT}. <a href={mailedUrl(context, STOP_EMAILS, email)}>Unsubscribe</a>
      </Notice>
    ) : (
      <div class="card">
        <h2>Hear if it gets an offer</h2>
        <p class="small muted">Confirm your email to get {WHAT_IS_SENT}.</p>
        <Form name="confirm" submitLabel="Confirm my email" />
      </div>
    );
  },

  async submit(context) {
    await confirmEmail(context, (await findMailedTo(context, context.link)) ?? refuse(NOT_FOUND));
  },
};

function MailForm({ address, isSent }: { address?: string; isSent: boolean }): VNode {
  return (
    <div class="card">
      <h2>Get this page by email</h2>
      {isSent && <Notice tone="positive">{GUEST_WORDS.pageSent}</Notice>}
      <Form name="mail" submitLabel={GUEST_WORDS.mailPage} defaults={{ email: address }} isQuiet>
        <TextField name="email" kind="email" label="Email" hint={GUEST_WORDS.mailPromise} />
      </Form>
    </div>
  );
}

export const mailMe: GuestSection = {
  name: 'mail',
  async show(context) {
    const { visit, query, link } = context;
    if (!visit || !canSend(context, 'email')) return null;
    // Sending a kiosk's email on would leave both links waiting for `movePage`.
    if (visit.enteredByHost && (await findMailedTo(context, link))?.confirmedAt === null)
      return null;
    return <MailForm address={visit.email ?? undefined} isSent={query.done === 'mail'} />;
  },

  async submit(context, form) {
    const { id, visitId } = context.guestLink;
    await leaveEmail(context, {
      address: validate(mailbox, form).email,
      subjectId: id,
      listingId: context.listing.id,
      visitId: visitId ?? refuse(NOT_FOUND),
    });
  },
};
