import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';

export async function setUp({ agent, listing }) {
  await agent.call(showingRulesApi.save, { listingId: listing.id, approval: 'sellers' });
}

/** The seller approves what the suspect has asked for by name. */
export async function sale({ seller, listing }) {
  const { items } = await seller.call(showingApprovalsApi.list, { listingId: listing.id });
  for (const { id: requestId, slots } of items.filter(({ mayAnswer }) => mayAnswer))
    await seller.call(showingApprovalsApi.approve, { requestId, slot: slots[0] });
}
