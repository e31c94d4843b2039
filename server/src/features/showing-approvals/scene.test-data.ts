import { DAY, later } from '@open-house/contract/core/time';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { SELLERS } from '../../../test/world';

export async function scene({ server, agent, buyersAgent, listing: { id: listingId } }) {
  const slot = later(server.clock.now(), DAY);
  await agent.call(showingRulesApi.save, { listingId, approval: 'sellers' });
  const { id } = await buyersAgent.call(showingsApi.requestAsAgent, { listingId, slots: [slot] });
  return {
    allowed: { approvingSeller: SELLERS },
    params: { requestId: id },
    inputs: { approve: { slot }, suggest: { slot: later(slot, DAY) }, decline: {} },
  };
}
