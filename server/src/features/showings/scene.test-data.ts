import { DAY, later } from '@open-house/contract/core/time';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { AGENTS, CONSUMERS, PREPARERS } from '../../../test/world';

/** A request names its buyer to the listing's agent, so the anonymous buyer makes none. */
export async function scene({ server, listing, otherBuyer, buyersAgent }) {
  const slot = later(server.clock.now(), DAY);
  await otherBuyer.call(buyersApi.saveProfile, { agentCode: buyersAgent.agentCode });
  const request = await otherBuyer.call(showingsApi.request, {
    listingId: listing.id,
    slots: [slot],
  });
  return {
    allowed: {
      shopper: CONSUMERS,
      visitingAgent: AGENTS,
      shoppersAgent: ['buyersAgent'],
      requester: ['otherBuyer', 'buyersAgent'],
      requestersAgent: ['buyersAgent'],
      requestAgent: PREPARERS,
      requestParty: [...PREPARERS, 'otherBuyer', 'buyersAgent'],
    },
    params: { requestId: request.id, buyerId: otherBuyer.id },
    inputs: {
      enter: { kind: 'inspection', name: 'Ivy Inspector', slot: later(slot, 2 * DAY) },
      suggest: { slot: later(slot, DAY) },
      confirm: { slot },
      setHostAttends: { hostAttends: true },
      decline: {},
      withdraw: {},
    },
  };
}
