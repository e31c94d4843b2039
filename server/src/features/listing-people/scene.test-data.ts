import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';

export async function scene({ agent, listing, secondSeller }) {
  const listingId = listing.id;
  await agent.call(listingPeopleApi.inviteCoAgent, { listingId });
  const { invitations } = await agent.call(listingPeopleApi.list, { listingId });
  return {
    params: { invitationId: invitations[0].id, userId: secondSeller.id },
    inputs: { inviteCoAgent: {}, cancelInvitation: {} },
  };
}
