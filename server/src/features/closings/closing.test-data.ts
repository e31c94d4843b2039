import { closingsApi } from '@open-house/contract/closings/endpoints';
import { addDays } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';

/** A financed offer, accepted today and closing in six weeks unless told otherwise. Gives its id. */
export async function acceptOffer(server, { agent, listing }, offer = {}) {
  const today = dayOf(server.clock.now(), listing.timeZone);
  const { id } = await agent.call(closingsApi.acceptOffer, {
    listingId: listing.id,
    acceptedOn: today,
    closingOn: addDays(today, 42),
    financed: true,
    ...offer,
  });
  return id;
}

export async function joinAsBuyer(buyer, agent, closingId) {
  await buyer.call(closingsApi.join, await agent.call(closingsApi.inviteBuyer, { closingId }));
}
