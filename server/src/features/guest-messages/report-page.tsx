import { links } from '@open-house/contract/core/links';
import { abuseReport, REPORT_REASONS } from '@open-house/contract/moderation/abuse-report';
import { param } from '../../access/rule';
import { validate } from '../../http/read-request';
import { ChoiceField, Form, TextField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { LinkButton, Notice } from '../../pages/parts';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { reportMessage } from '../messages/moderation';
import { linkPage } from '../private-links/link-page';
import { loadGuestThread } from './guest-thread';
import { readThreadSetting } from './thread-setting';

export const reportPage = linkPage(GUEST_VISIT, {
  subpath: '/messages/:messageId/report',
  async show(context) {
    const { link, query } = context;
    const { color } = await readThreadSetting(context);
    return (
      <Layout title="Report this message" color={color}>
        <h1>Report this message</h1>
        {'sent' in query ? (
          <Notice tone="positive">Thank you. An admin will look at it.</Notice>
        ) : (
          <Form submitLabel="Send to the admins">
            <p class="muted">
              An admin reads it, and can hide it. The host isn't told who reported it.
            </p>
            <ChoiceField required name="reason" label="What is wrong?" options={REPORT_REASONS} />
            <TextField name="note" kind="paragraph" label="Anything to add? (optional)" />
          </Form>
        )}
        <LinkButton
          kind="quiet"
          href={links.guestThread(link.token)}
          label="Back to your messages"
        />
      </Layout>
    );
  },

  async submit(context, form) {
    const request = { ...context, input: validate(abuseReport, form) };
    await reportMessage(request, await loadGuestThread(context), param(context, 'messageId'));
    return `${links.guestThread(context.link.token)}/${context.params.messageId}/report?sent`;
  },
});
