import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { crmApi } from '@open-house/contract/crm/endpoints';
import { agreeingToEmail, setFollowUps } from '../follow-ups/follow-ups.test-data';

export async function scene({ server, cast, agent, event }) {
  const connect = { kind: 'email', address: 'leads@crm.example.test' };
  await agent.call(crmApi.connect, connect);
  await setFollowUps(agent);
  await cast.addGuest(agent, event, agreeingToEmail('Emmy Lead', 'emmy@example.test'));
  await server.runJobs();
  const { items } = await agent.call(contactsApi.list, { matching: 'Emmy' });
  return {
    allowed: { contactOwner: ['agent'] },
    params: { contactId: items[0].id },
    inputs: { connect, sendTest: {}, retry: {} },
  };
}
