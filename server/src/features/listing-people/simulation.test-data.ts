import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import {
  asParty,
  changed,
  homes,
  knowsOfStep,
  verifiedAgents,
  where,
  whoHas,
  without,
} from '../../../test/simulation/facts';

const invited = (rows) => where(rows.presentParties, { part: ['co_agent', 'seller'] });

export const commands = {
  async addCoAgent(town) {
    const { rows, pick, as } = town;
    const { id: listingId } = pick(homes(rows, 'draft', 'active', 'under_offer'));
    const joiner = as(pick(without(verifiedAgents(rows), whoHas(rows, listingId, 'follow'))));
    const { code } = await asParty(
      town,
      listingId,
      'manage',
    )(listingPeopleApi.inviteCoAgent, { listingId });
    await joiner(listingPeopleApi.joinAsCoAgent, { code });
  },

  remove(town) {
    const { listingId, userId } = town.pick(invited(town.rows));
    return asParty(town, listingId, 'lead')(listingPeopleApi.remove, { listingId, userId });
  },

  leave({ rows, pick, as }) {
    const { listingId, userId } = pick(invited(rows));
    return as(userId)(listingPeopleApi.leave, { listingId });
  },

  handOver(town) {
    const heirs = where(invited(town.rows), { userId: verifiedAgents(town.rows) });
    const { listingId, userId } = town.pick(heirs);
    return asParty(
      town,
      listingId,
      'lead',
    )(listingPeopleApi.handOver, { listingId, agentId: userId });
  },
};

export const weights = { addCoAgent: 3, remove: 1, leave: 1 };

export const invariants = {
  "a home's sellers are told when it has a new lead agent": (town) =>
    changed(town, 'listings')
      .filter(({ was, agentId }) => was && agentId && agentId !== was.agentId)
      .flatMap(({ id }) =>
        whoHas(town.rows, id, 'sell').filter((sellerId) => !knowsOfStep(town, sellerId, id)),
      ),
};
