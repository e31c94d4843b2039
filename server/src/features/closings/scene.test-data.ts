import { closingsApi } from '@open-house/contract/closings/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { LISTING_AGENTS, PREPARERS, SELLERS } from '../../../test/world';
import { acceptOffer, joinAsBuyer } from './closing.test-data';

export async function scene(world) {
  const { server, agent, otherBuyer, buyersAgent } = world;
  const closingId = await acceptOffer(server, world);
  await otherBuyer.call(buyersApi.saveProfile, { agentCode: buyersAgent.agentCode });
  await joinAsBuyer(otherBuyer, agent, closingId);
  const { milestones, acceptedOn } = await agent.call(closingsApi.get, { closingId });
  return {
    allowed: {
      closingPreparer: PREPARERS,
      closingSideAgent: [...PREPARERS, 'buyersAgent'],
      stepEditor: PREPARERS,
      stepOwner: [...PREPARERS, 'otherBuyer', 'buyersAgent'],
      closingAgent: LISTING_AGENTS,
      closingParty: [...PREPARERS, ...SELLERS, 'otherBuyer', 'buyersAgent'],
    },
    params: { closingId, milestoneId: milestones[0].id },
    inputs: { move: { acceptedOn, closingOn: milestones[2].due }, fallThrough: { relist: true } },
  };
}
