import { links } from '@open-house/contract/core/links';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { BLOCK_EFFECT, describeOwnVisit } from '@open-house/contract/messages/message-words';
import { mayShareName, type Thread } from '@open-house/contract/messages/thread';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import { Form, HiddenField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { LinkButton, Notice } from '../../pages/parts';
import { MessageForm, readMessageForm } from '../door/guest-sections/messages';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { readThread } from '../messages/inbox';
import { pageOfMessages } from '../messages/log';
import { postMessage } from '../messages/post-message';
import { setBlocked, setMuted } from '../messages/reader-choices';
import { linkPage } from '../private-links/link-page';
import { Bubble, BUBBLE_STYLES } from './bubble';
import { loadGuestThread } from './guest-thread';
import { readThreadSetting } from './thread-setting';

function Choices({ thread: { isMuted, others } }: { thread: Thread }): VNode {
  return (
    <details open={isMuted || others.some(({ isBlocked }) => isBlocked)}>
      <summary class="row label">Mute or block</summary>
      <div class="stack">
        <Form
          isQuiet
          name="mute"
          submitLabel={isMuted ? 'Unmute' : 'Mute emails about new messages'}
          defaults={{ isMuted: String(!isMuted) }}
        >
          <HiddenField name="isMuted" />
        </Form>
        {others.map(({ id, name, isBlocked }) => (
          <Form
            isQuiet
            name="block"
            submitLabel={`${isBlocked ? 'Unblock' : 'Block'} ${name}`}
            defaults={{ personId: id, isBlocked: String(!isBlocked) }}
          >
            <HiddenField name="personId" />
            <HiddenField name="isBlocked" />
          </Form>
        ))}
        <p class="small muted">While someone is blocked: {BLOCK_EFFECT}</p>
      </div>
    </details>
  );
}

export const threadPage = linkPage(GUEST_VISIT, {
  subpath: '/messages',
  async show(context) {
    const { token } = context.link;
    const guest = await loadGuestThread(context);
    const thread = await readThread(context, guest);
    const wanted = validate(messagesApi.list.input, context.query);
    const { items, nextCursor } = await pageOfMessages(context, guest, wanted);
    const { color, timeZone } = await readThreadSetting(context);
    const { title, subtitle, ownVisit, closedBecause } = thread;
    return (
      <Layout title={`Messages with ${title}`} color={color} styles={BUBBLE_STYLES}>
        <header class="tight">
          <h1>{title}</h1>
          <p class="muted">{subtitle}</p>
        </header>
        {ownVisit && <Notice>{describeOwnVisit(ownVisit)}</Notice>}
        {nextCursor && <LinkButton kind="quiet" href={`?cursor=${nextCursor}`} label="Earlier" />}
        {items.toReversed().map((message) => (
          <Bubble message={message} linkToken={token} timeZone={timeZone} />
        ))}
        <div id="end" class="stack">
          {closedBecause && !context.form ? <Notice>{closedBecause}</Notice> : <MessageForm />}
          <LinkButton kind="quiet" href={links.guestThread(token)} label="Check for new messages" />
        </div>
        {ownVisit && mayShareName(ownVisit) && !closedBecause && (
          <LinkButton
            kind="secondary"
            href={`${links.guestThread(token)}/name`}
            label="Share my name"
          />
        )}
        <Choices thread={thread} />
        <LinkButton kind="quiet" href={links.guestVisit(token)} label="Back to your visit" />
      </Layout>
    );
  },

  async submit(context, form) {
    const guest = await loadGuestThread(context);
    if (form.form === 'mute')
      await setMuted(context, guest, validate(messagesApi.mute.input, form).isMuted);
    else if (form.form === 'block')
      await setBlocked(context, guest, validate(messagesApi.block.input, form));
    else await postMessage(context, guest, readMessageForm(form));
    return `${links.guestThread(context.link.token)}#end`;
  },
});
