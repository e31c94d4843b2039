import { contactsApi } from '@open-house/contract/contacts/endpoints';

export const importFile = (agent, content, encoding) =>
  agent.call(contactsApi.importFile, { file: new File([content], 'contacts'), encoding });

export const namesIn = async (agent, filter = {}) =>
  (await agent.call(contactsApi.list, filter)).items.map(({ name }) => name);

export async function folderOf(agent) {
  const { items } = await agent.call(contactsApi.list, {});
  return Promise.all(items.map(({ id }) => agent.call(contactsApi.get, { contactId: id })));
}

export const consenting = (guestName, phone) => ({
  guestName,
  phone,
  anonymous: false,
  textConsent: true,
});

export async function timelineOf(agent, { id: contactId }) {
  const { entries } = await agent.call(contactsApi.timeline, { contactId });
  return entries.map(({ title, lines }) => [title, ...lines]);
}
