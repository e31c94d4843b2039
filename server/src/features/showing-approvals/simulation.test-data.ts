import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import { asParty, has, whoHas } from '../../../test/simulation/facts';

const withSellers = (rows) => rows.showingRequests.filter(({ sellersUntil }) => sellersUntil);

export const commands = {
  approve(town) {
    const { id: requestId, listingId, slots } = town.pick(withSellers(town.rows));
    return asParty(
      town,
      listingId,
      'sell',
    )(showingApprovalsApi.approve, { requestId, slot: town.pick(slots) });
  },
};

export const weights = { approve: 4 };

export const invariants = {
  'a request waits for the sellers only while one of them may answer it': ({ rows }) =>
    withSellers(rows).filter(
      ({ listingId }) =>
        whoHas(rows, listingId, 'sell').length === 0 ||
        !has(rows.showingRules, { listingId, approval: 'sellers' }),
    ),
};
