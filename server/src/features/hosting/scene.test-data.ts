import { randomUUID } from 'node:crypto';

export async function scene({ cast, agent, otherAgent, event }) {
  const visitId = randomUUID();
  await cast.addGuest(agent, event, { id: visitId });
  return {
    allowed: { eventAgent: ['agent'] },
    params: { visitId },
    inputs: { handOver: { agentCode: otherAgent.agentCode }, takeBack: {}, removeGuest: {} },
  };
}
