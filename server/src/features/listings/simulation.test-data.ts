import { listingsApi } from '@open-house/contract/listings/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { HOME } from '../../../test/cast';
import {
  adminOf,
  asParty,
  changed,
  consumers,
  has,
  hasEligibleAgent,
  homes,
  isUnclaimed,
  verifiedAgents,
  where,
  whoHas,
  without,
} from '../../../test/simulation/facts';

const setStatus =
  (status, ...from) =>
  (town) => {
    const { id: listingId } = town.pick(homes(town.rows, ...from));
    return asParty(town, listingId, 'manage')(listingsApi.update, { listingId, status });
  };

export const commands = {
  create: ({ rows, pick, as, newText }) =>
    as(pick(verifiedAgents(rows)))(listingsApi.create, {
      ...HOME,
      address: newText('1 Road'),
      description: newText('Sunny'),
      status: pick(['draft', 'active']),
    }),
  publish: setStatus('active', 'draft', 'withdrawn', 'under_offer'),
  withdraw: setStatus('withdrawn', 'draft', 'active', 'under_offer'),

  changePrice(town) {
    const { id: listingId } = town.pick(homes(town.rows, 'active'));
    const price = town.pick(['450000', '$500,000', '525000']);
    return asParty(town, listingId, 'manage')(listingsApi.update, { listingId, price });
  },

  deleteDraft(town) {
    const isBare = ({ id }) => !has(town.rows.events, { listingId: id });
    const { id: listingId } = town.pick(homes(town.rows, 'draft').filter(isBare));
    return asParty(town, listingId, 'lead')(listingsApi.deleteDraft, { listingId });
  },

  async addSeller(town) {
    const { rows, pick, as } = town;
    const { id: listingId } = pick(homes(rows, 'draft', 'active', 'under_offer'));
    const seller = as(pick(without(consumers(rows), whoHas(rows, listingId, 'sell'))));
    const { code } = await asParty(
      town,
      listingId,
      'manage',
    )(listingsApi.inviteSeller, { listingId });
    await seller(listingsApi.acceptInvite, { code });
  },
};

export const weights = { publish: 3, withdraw: 1, changePrice: 1, deleteDraft: 1 };

export const invariants = {
  "every home in search has an agent who can act, or is the feed's": ({ rows }) =>
    where(rows.listings, { inSearch: true }).filter(
      ({ id }) => !hasEligibleAgent(rows, id) && !isUnclaimed(rows, id),
    ),

  'only publishing makes a home public': (town) =>
    changed(town, 'listings').filter(
      ({ isPublic, status, was }) =>
        isPublic && !was?.isPublic && !isOnMarket(status) && !was?.hiddenFor.length,
    ),
};

/** Two records of one home can share their words, and an admin keeps those that were reported. */
export const secrets = ({ rows }) =>
  where(rows.listings, { isPublic: false })
    .filter(({ description }) => !has(rows.listings, { description, isPublic: true }))
    .map(({ id: listingId, description }) => ({
      text: description,
      readers: [
        ...whoHas(rows, listingId, 'view'),
        has(rows.moderationCases, { subjectId: listingId }) && adminOf(rows),
      ],
      params: { listingId },
    }));
