import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { byId, column, comingEvents, consumers, where } from '../../../test/simulation/facts';

const openHouses = (town) =>
  where(comingEvents(town), { type: 'open_house' }).filter(
    ({ listingId }) => byId(town.rows.listings, listingId).isPublic,
  );

const placesTaken = (rows, eventId) =>
  where(rows.rsvps, { eventId, cancelled: false, buyerId: column(rows.users, 'id') });

export const commands = {
  save(town) {
    const { rows, pick, as } = town;
    return as(pick(consumers(rows)))(rsvpsApi.save, { eventId: pick(openHouses(town)).id });
  },

  cancel(town) {
    const { eventId, buyerId } = town.pick(placesTaken(town.rows, column(openHouses(town), 'id')));
    return town.as(buyerId)(rsvpsApi.cancel, { eventId });
  },
};

export const weights = { save: 6, cancel: 1 };

export const invariants = {
  'no event has more guests than places': ({ rows }) =>
    rows.events.filter(
      ({ id, capacity }) =>
        capacity && where(rows.rsvps, { eventId: id, cancelled: false }).length > capacity,
    ),
};
