import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';

/** The buyers' own agent, who heard of the visit by name, becomes a co-agent. */
export async function morning({ agent, buyersAgent, listing }) {
  const { code } = await agent.call(listingPeopleApi.inviteCoAgent, { listingId: listing.id });
  await buyersAgent.call(listingPeopleApi.joinAsCoAgent, { code });
}

export const evening = ({ agent, buyersAgent, listing }) =>
  agent.call(listingPeopleApi.handOver, { listingId: listing.id, agentId: buyersAgent.id });

export const ending = ({ coAgent, listing }) =>
  coAgent.call(listingPeopleApi.leave, { listingId: listing.id });
