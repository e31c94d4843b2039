import {
  asParty,
  byId,
  consumers,
  has,
  homes,
  ownerOf,
  removed,
  where,
} from '../../../test/simulation/facts';
import { acknowledge, paperwork, pdfOf } from './paperwork.test-data';

const deliverTo = (audience, hasAudience) => async (town) => {
  const listing = town.pick(
    homes(town.rows, 'active', 'under_offer').filter(({ id }) => hasAudience(town.rows, id)),
  );
  const agent = { call: asParty(town, listing.id, 'manage') };
  const { deliver } = await paperwork({ agent, listing }, pdfOf(town.pick(['first', 'second'])));
  await deliver(audience);
};

const hasBuyer = (rows, listingId) =>
  rows.closingParties.some(
    ({ closingId: id, leftAt }) => !leftAt && has(rows.closings, { id, listingId, status: 'open' }),
  );

export const commands = {
  deliverToVisitors: deliverTo('visitors', (rows, listingId) =>
    has(rows.visits, { listingId, leftOut: false }),
  ),
  deliverToBuyer: deliverTo('buyer', hasBuyer),

  async acknowledge({ rows, pick, as }) {
    const holderOf = ({ buyerId, visitId }) =>
      buyerId ?? (visitId && ownerOf(rows, byId(rows.visits, visitId)));
    const holders = where(rows.disclosureCopies, { acknowledgedAt: null }).filter((copy) =>
      consumers(rows).includes(holderOf(copy)),
    );
    const copy = pick(holders.slice(-5));
    await acknowledge({ call: as(holderOf(copy)) }, copy);
  },
};

export const invariants = {
  "nothing leaves the broker's record": (town) => removed(town, 'disclosureRecords'),
};
