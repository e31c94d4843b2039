import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { asParty, byId, hasEligibleAgent, where, whoHas } from '../../../test/simulation/facts';
import { someSpan } from '../../../test/simulation/times';

const waiting = (rows) => where(rows.openHouseProposals, { status: 'proposed' });

const asSeller = (endpoint) => (town) => {
  const onOffer = town.rows.listings.filter(
    ({ id, status }) => !hasLeftMarket(status) && whoHas(town.rows, id, 'sell').length > 0,
  );
  const { id: listingId } = town.pick(onOffer);
  return asParty(town, listingId, 'sell')(endpoint, { listingId, ...someSpan(town) });
};

const answer = (endpoint, input) => (town) => {
  const { id: proposalId, listingId } = town.pick(
    waiting(town.rows).filter(({ end }) => end > town.now),
  );
  return asParty(town, listingId, 'manage')(endpoint, { proposalId, ...input });
};

export const commands = {
  propose: asSeller(proposalsApi.propose),
  block: asSeller(proposalsApi.block),
  accept: answer(proposalsApi.accept),
  decline: answer(proposalsApi.decline, { reason: 'I am away.' }),

  withdraw({ rows, pick, as }) {
    const { id: proposalId, sellerId } = pick(waiting(rows));
    return as(sellerId)(proposalsApi.withdraw, { proposalId });
  },
};

export const weights = { propose: 5, decline: 1, withdraw: 1 };

export const invariants = {
  "every waiting proposal is a present seller's, and has someone who can answer it": ({ rows }) =>
    waiting(rows).filter(
      ({ listingId, sellerId }) =>
        !whoHas(rows, listingId, 'sell').includes(sellerId) ||
        !hasEligibleAgent(rows, listingId) ||
        hasLeftMarket(byId(rows.listings, listingId).status),
    ),
};
