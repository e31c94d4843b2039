import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { HOSTS } from '../../../test/world';

export async function scene({ agent, event }) {
  const { id: contactId } = await agent.call(contactsApi.create, {
    name: 'Cora Client',
    phone: '617-555-0170',
  });
  await agent.call(textingApi.recordConsent, { contactId });
  const start = { kind: 'follow_up', message: 'Hi {firstName}', recipientIds: [contactId] };
  const run = await agent.call(textingApi.start, { subjectId: event.id, ...start });
  return {
    allowed: { subjectAgent: HOSTS, runOwner: ['agent'], contactOwner: ['agent'] },
    params: { subjectId: event.id, runId: run.id, contactId },
    inputs: { start, mark: { recipientId: contactId, state: 'skipped' } },
  };
}
