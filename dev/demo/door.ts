import { hostingApi } from '@open-house/contract/hosting/endpoints';
import type { Demo } from './demo';

/** A colleague asks the demo agent to stand in at one coming open house. */
export async function addDoor({ people, homes, comingEvents }: Demo): Promise<void> {
  for (const { listing, agent } of homes.all) {
    const event = comingEvents.find(({ listingId }) => listingId === listing.id);
    if (event && agent.id !== people.agent.id) {
      const { agentCode } = people.agent;
      return agent.call(hostingApi.handOver, { eventId: event.id, agentCode });
    }
  }
}
