import { randomUUID } from 'node:crypto';
import { LISTING_AGENTS } from '../../../test/world';

export async function scene({ cast, agent, otherAgent, event }) {
  const visitId = randomUUID();
  await cast.addGuest(agent, event, { id: visitId });
  return {
    allowed: { eventAgent: LISTING_AGENTS },
    params: { visitId },
    inputs: { handOver: { agentCode: otherAgent.agentCode }, takeBack: {}, removeGuest: {} },
  };
}
