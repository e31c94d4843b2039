import { clientsApi } from '@open-house/contract/clients/endpoints';
import { agentOf, has, sellingSide, verifiedAgents, where } from '../../../test/simulation/facts';

export const commands = {
  remove({ rows, pick, as }) {
    const { agentId, userId } = pick(where(rows.buyerProfiles, { agentId: verifiedAgents(rows) }));
    return as(agentId)(clientsApi.remove, { buyerId: userId });
  },
};

const noticesOfVisits = (rows) => where(rows.notifications, { type: 'client_checked_in' });

export const invariants = {
  "only a buyer's present agent holds notices of their visits": ({ rows }) =>
    noticesOfVisits(rows).filter(
      ({ userId, aboutUserId }) => agentOf(rows, aboutUserId) !== userId,
    ),

  'nobody on a selling side holds a notice that names an anonymous visitor': ({ rows }) =>
    noticesOfVisits(rows).filter(
      ({ userId, aboutUserId: buyerId, data: { listingId, eventId } }) =>
        sellingSide(rows, listingId).includes(userId) && !has(rows.visits, { eventId, buyerId }),
    ),
};
