import { randomUUID } from 'node:crypto';

export async function scene({ cast, agent, teamAgent, event }) {
  const visitId = randomUUID();
  await cast.addGuest(agent, event, { id: visitId, guestName: 'Gia Guest', phone: '617-555-0175' });
  return { params: { visitId }, inputs: { reassign: { agentId: teamAgent.id } } };
}
