import { randomUUID } from 'node:crypto';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { AGENTS } from '../../../test/world';
import { GARDEN, newNumber, raise } from './safety.test-data';

export async function scene({ server, agent, event, otherBuyer }) {
  const phone = newNumber();
  await server.db.updateTable('users').set({ phone }).where('id', '=', otherBuyer.id).execute();
  const { contacts } = await agent.call(safetyApi.addContact, { name: 'Dana', phone });
  const alert = await raise(agent, event);
  return {
    allowed: { trustedHost: AGENTS, contactKeeper: ['agent'], alertRecipient: ['otherBuyer'] },
    params: { emergencyContactId: contacts[0].id, alertId: alert.id },
    inputs: {
      addContact: { name: 'Lee', phone: newNumber() },
      setTimer: { isOn: true },
      raiseAlert: { id: randomUUID(), token: randomUUID(), eventId: event.id },
      saySafe: { alertId: alert.id },
      reportPoint: { ...GARDEN, takenAt: server.clock.now() },
    },
  };
}
