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

/** A listing's accepted offer, with no buyer yet. Its agent reads and changes it. */
export async function closingUnderWay(server, cast) {
  const { agent, seller, listing } = await cast.openHouse();
  const closingId = await acceptOffer(server, { agent, listing });
  const read = (person = agent) => person.call(closingsApi.get, { closingId });
  const change = (endpoint, args) => agent.call(endpoint, { closingId, ...args });
  const timeline = async () =>
    (await read()).milestones.map(
      ({ due, title, done }) => `${due.slice(5)} ${title}${done ? ' ✓' : ''}`,
    );
  return { agent, seller, listing, closingId, read, change, timeline };
}

/** The part of a closing that differs by who reads it. */
export const roleAndRights = (yourRole) => ({
  yourRole,
  mayRun: yourRole === 'agent',
  mayKeep: yourRole === 'agent',
});

export async function joinAsBuyer(buyer, agent, closingId) {
  await buyer.call(closingsApi.join, await agent.call(closingsApi.inviteBuyer, { closingId }));
}

export const PURCHASE = {
  address: '8 Quarry Road',
  city: 'Concord',
  state: 'NH',
  zip: '03301',
  price: '$410,000.50',
  buyerName: 'Cleo Client',
  acceptedOn: '2037-03-01',
  closingOn: '2037-04-15',
  financed: true,
};

/** A closing with its agent and seller, and a buyer whose linked agent is `rep`. */
export async function closingWithBothSides(server, cast) {
  const [house, rep] = await Promise.all([cast.openHouse(), cast.agent()]);
  const buyer = await cast.buyer({ agentCode: rep.agentCode });
  const closingId = await acceptOffer(server, house);
  await joinAsBuyer(buyer, house.agent, closingId);
  const act = (person, endpoint, args) => person.call(endpoint, { closingId, ...args });
  async function stepNamed(title) {
    const { milestones } = await act(house.agent, closingsApi.get);
    return { milestoneId: milestones.find((step) => step.title === title).id };
  }
  return { ...house, rep, buyer, closingId, act, stepNamed };
}
