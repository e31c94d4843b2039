import { DAY, later } from '@open-house/contract/core/time';
import { offerCallsApi } from '@open-house/contract/offer-calls/endpoints';

export const morning = ({ server, agent, listing }) =>
  agent.call(offerCallsApi.save, {
    listingId: listing.id,
    deadline: later(server.clock.now(), 2 * DAY),
  });
