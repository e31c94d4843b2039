import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import type { Demo } from './demo';

const COLLEAGUE_PHONE = '857-555-0113';

/** The demo buyer's agent is the demo agent's contact, so an alert can be watched from both ends. */
export async function addSafety({ server, people: { agent, buyerAgent } }: Demo): Promise<void> {
  const phone = COLLEAGUE_PHONE;
  await buyerAgent.call(accountsApi.sendPhoneProof, { phone });
  const code = server.codeSender.sent.at(-1)?.code ?? '';
  await buyerAgent.call(accountsApi.provePhone, { phone, code });
  await buyerAgent.call(notificationsApi.registerPushToken, { token: 'demo-phone' });

  await agent.call(safetyApi.addContact, { name: buyerAgent.displayName, phone });
  await agent.call(safetyApi.addContact, { name: 'Chidi Okafor', phone: '617-555-0171' });
}
