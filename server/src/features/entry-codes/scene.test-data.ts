import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { LISTING_AGENTS, PREPARERS } from '../../../test/world';
import { bookShowing } from '../showings/booked.test-data';

export async function scene(world) {
  const { agent, buyersAgent, listing } = world;
  await agent.call(showingRulesApi.save, { listingId: listing.id, entryCode: '4821' });
  const { id: requestId } = await bookShowing(world, buyersAgent);
  await buyersAgent.call(entryCodesApi.look, { requestId });
  return {
    allowed: {
      requestParty: [...PREPARERS, 'buyersAgent'],
      attendingAgent: ['buyersAgent'],
      requestManager: LISTING_AGENTS,
    },
    params: { requestId },
    inputs: { release: { knowsLicenseIsUnchecked: true }, withhold: {} },
  };
}
