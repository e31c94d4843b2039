import { createHash, randomUUID } from 'node:crypto';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { previewOf, textInput, type MessageInput } from '@open-house/contract/messages/message';
import { describeOwnVisit } from '@open-house/contract/messages/message-words';
import type { VNode } from 'preact';
import { validate } from '../../../http/read-request';
import { Form, HiddenField, TextField, type FormValues } from '../../../pages/form';
import { LinkButton } from '../../../pages/parts';
import type { Context } from '../../../services';
import { selectLog } from '../../messages/log';
import { findStartedThread, openVisitThread } from '../../messages/open-thread';
import { postMessage } from '../../messages/post-message';
import { findClaim } from '../../visits/owners';
import type { GuestLink } from '../tables';
import type { GuestSection } from './section';

const NAME = 'messages';

export const MESSAGES_IN_THE_APP = {
  ...NOT_FOUND,
  message: 'This visit has moved to your account. Its messages are in the app.',
};

/** None once an account has claimed the visit, since whoever holds the link has not signed in. */
export async function unclaimedVisitId(
  context: Context,
  { visitId }: GuestLink,
): Promise<string | null> {
  return visitId && !(await findClaim(context, visitId)) ? visitId : null;
}

/** It carries an id, so that sending it twice sends one message. */
export function MessageForm({ hint, isQuiet }: { hint?: string; isQuiet?: boolean }): VNode {
  return (
    <Form name={NAME} submitLabel="Send message" defaults={{ id: randomUUID() }} isQuiet={isQuiet}>
      <HiddenField name="id" />
      <TextField name="text" kind="paragraph" label="Your message" hint={hint} />
    </Form>
  );
}

/**
 * Back can bring up a used form, so new words under its id must be a new message. The result looks
 * like any random id, which keeps a host from telling this page from the app.
 */
export function readMessageForm(form: FormValues): MessageInput {
  const { id, text } = validate(textInput, form);
  const digest = createHash('sha256')
    .update(id + text)
    .digest('hex');
  return { id: id.slice(0, -12) + digest.slice(0, 12), text };
}

/** The latest message, near the top of the page. It takes the form of `askHost`, and so shows next. */
export const messages: GuestSection = {
  name: NAME,
  async show(context) {
    const { guestLink, link } = context;
    const threadId = guestLink.visitId && (await findStartedThread(context, guestLink.visitId));
    const personId = threadId && (await unclaimedVisitId(context, guestLink));
    if (!threadId || !personId) return null;
    const last = await selectLog(context, { threadId, personId }).limit(1).executeTakeFirst();
    return (
      <div class="card">
        <h2>Your messages</h2>
        {last && (
          <p class="prose">
            <b>{last.isOwn ? 'You' : last.senderName}:</b> {previewOf(last)}
          </p>
        )}
        <LinkButton
          kind="secondary"
          href={`${links.guestThread(link.token)}#end`}
          label="Open the conversation"
        />
      </div>
    );
  },

  async submit(context, form) {
    const id = (await unclaimedVisitId(context, context.guestLink)) ?? refuse(MESSAGES_IN_THE_APP);
    const guest = await openVisitThread(context, { id, listingId: context.listing.id }, id);
    await postMessage(context, guest, readMessageForm(form));
  },
};

export const askHost: GuestSection = {
  name: 'ask',
  show({ visit, guestLink, form }) {
    const isClaimed = !visit || !guestLink.browserHash;
    if (isClaimed && form?.form !== NAME) return null;
    return (
      <div class="card">
        <h2>Ask the host</h2>
        <MessageForm isQuiet hint={visit && describeOwnVisit({ ...visit, hasSharedName: false })} />
      </div>
    );
  },
};
