import { contactsApi } from '@open-house/contract/contacts/endpoints';

export async function scene({ server, agent }) {
  await server.runJobs();
  const contact = await agent.call(contactsApi.create, { name: 'Cora Client' });
  return {
    allowed: { contactOwner: ['agent'] },
    params: { contactId: contact.id },
    inputs: { create: { name: 'Nell New' }, update: { name: 'Cora Client', tags: ['Seller'] } },
  };
}
