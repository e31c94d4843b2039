import { hostingApi } from '@open-house/contract/hosting/endpoints';
import {
  agentCodeOf,
  asParty,
  comingEvents,
  verifiedAgents,
  where,
} from '../../../test/simulation/facts';

export const commands = {
  askToCover(town) {
    const { id: eventId, listingId } = town.pick(comingEvents(town));
    const agentCode = agentCodeOf(town.rows, town.pick(verifiedAgents(town.rows)));
    return asParty(town, listingId, 'manage')(hostingApi.handOver, { eventId, agentCode });
  },

  takeBack(town) {
    const { id: eventId, listingId } = town.pick(
      town.rows.events.filter(({ handedOverAt }) => handedOverAt),
    );
    return asParty(town, listingId, 'manage')(hostingApi.takeBack, { eventId });
  },

  removeGuest(town) {
    const {
      id: visitId,
      eventId,
      listingId,
    } = town.pick(where(town.rows.visits, { enteredByHost: true }));
    return asParty(town, listingId, 'manage')(hostingApi.removeGuest, { eventId, visitId });
  },
};

export const weights = { askToCover: 4, takeBack: 1 };
