import { later, MINUTE } from '@open-house/contract/core/time';
import { showingsApi } from '@open-house/contract/showings/endpoints';

/** A confirmed showing by an agent whose client is not on the app. */
export async function bookShowing({ server, agent, listing }, visitor, lead = 30 * MINUTE) {
  const slot = later(server.clock.now(), lead);
  const { id: requestId } = await visitor.call(showingsApi.requestAsAgent, {
    listingId: listing.id,
    slots: [slot],
  });
  return agent.call(showingsApi.confirm, { requestId, slot });
}
