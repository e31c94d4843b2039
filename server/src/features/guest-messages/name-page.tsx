import { links } from '@open-house/contract/core/links';
import { formatMoment } from '@open-house/contract/core/time';
import {
  describeNameSharing,
  describeSharedVisit,
  NAME_LABELS,
  ONE_CONTACT_IS_ENOUGH,
} from '@open-house/contract/messages/message-words';
import { sharedName } from '@open-house/contract/messages/shared-name';
import { validate } from '../../http/read-request';
import { Form, TextField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { LinkButton } from '../../pages/parts';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { previewName, shareName } from '../messages/share-name';
import { linkPage } from '../private-links/link-page';
import { loadGuestThread } from './guest-thread';
import { readThreadSetting } from './thread-setting';

export const namePage = linkPage(GUEST_VISIT, {
  subpath: '/messages/name',
  async show(context) {
    const preview = await previewName(context, await loadGuestThread(context));
    const { agentId, agentName, visits } = preview;
    const { color } = await readThreadSetting(context);
    return (
      <Layout title="Share my name" color={color}>
        <h1>Share my name</h1>
        {describeNameSharing(preview).map((sentence) => (
          <p>{sentence}</p>
        ))}
        {visits.map((visit) => (
          <section class="card" style="gap:4px">
            <b>{visit.address}</b>
            <p class="small muted">{formatMoment(visit.checkedInAt, visit.timeZone)}</p>
            <p class="small prose">{describeSharedVisit(visit, agentName)}</p>
          </section>
        ))}
        <Form submitLabel={`Share with ${agentName}`}>
          <input type="hidden" name="agentId" value={agentId} />
          <TextField name="name" kind="name" label={NAME_LABELS.name} />
          <TextField name="phone" kind="phone" label={NAME_LABELS.phone} />
          <TextField
            name="email"
            kind="email"
            label={NAME_LABELS.email}
            hint={ONE_CONTACT_IS_ENOUGH}
          />
        </Form>
        <LinkButton kind="quiet" href={links.guestThread(context.link.token)} label="Not now" />
      </Layout>
    );
  },

  async submit(context, form) {
    await shareName(context, await loadGuestThread(context), validate(sharedName, form));
    return `${links.guestThread(context.link.token)}#end`;
  },
});
