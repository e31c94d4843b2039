import { HOUR, later } from '@open-house/contract/core/time';
import { toursApi } from '@open-house/contract/tours/endpoints';
import {
  agentOf,
  byId,
  column,
  comingEvents,
  homes,
  householdOf,
  verifiedAgents,
  where,
} from '../../../test/simulation/facts';
import { someHour } from '../../../test/simulation/times';

const coming = ({ rows, now }) => rows.tours.filter(({ until }) => until > now);
const live = (town) => coming(town).filter(({ cancelledAt }) => !cancelledAt);
const stopsOf = ({ rows }, tours) =>
  where(rows.tourStops, { tourId: column(tours, 'id') }).filter(({ removedAt }) => !removedAt);

const onATour =
  (endpoint, inputOf, among = live) =>
  (town) => {
    const tour = town.pick(among(town).filter(({ agentId }) => agentId));
    return town.as(tour.agentId)(endpoint, { tourId: tour.id, ...inputOf?.(town, tour) });
  };

export const commands = {
  async plan(town) {
    const { rows, pick } = town;
    const { userId: buyerId, agentId } = pick(
      where(rows.buyerProfiles, { agentId: verifiedAgents(rows) }),
    );
    const call = town.as(agentId);
    const listings = [0, 1, 2].map(() => pick(homes(rows, 'active')));
    const { id: tourId } = await call(toursApi.create, { buyerId, start: someHour(town) });
    for (const { id } of listings) await call(toursApi.addListing, { tourId, listingId: id });
    await call(toursApi.addAddress, { tourId, address: '5 Birch Road', city: 'Lynn', state: 'MA' });
    await call(toursApi.send, { tourId });
  },
  send: onATour(toursApi.send),
  move: onATour(toursApi.move, (town) => ({ start: someHour(town) }), coming),
  cancel: onATour(toursApi.cancel),
  removeStop: onATour(toursApi.removeStop, (town, tour) => ({
    stopId: town.pick(stopsOf(town, [tour])).id,
  })),
  sayLate: onATour(toursApi.sayLate, (town, tour) => {
    const ahead = stopsOf(town, [tour]).filter(({ end }) => end > town.now);
    return { lateMinutes: 20, lateFor: town.pick(column(ahead, 'start').sort().slice(0, 1)) };
  }),

  writeNote(town) {
    const sent = town.rows.tours.filter(({ sentAt, buyerId }) => sentAt && buyerId);
    const { id: stopId, tourId } = town.pick(stopsOf(town, sent).filter(({ place }) => place));
    return town.as(byId(sent, tourId).buyerId)(toursApi.saveNote, {
      tourId,
      stopId,
      note: town.newText('Damp cellar'),
    });
  },

  planOpenHouses(town) {
    const { listingId, start } = town.pick(
      where(comingEvents(town), {
        type: 'open_house',
        listingId: column(town.rows.favorites, 'listingId'),
      }),
    );
    const { buyerId } = town.pick(
      where(town.rows.favorites, { listingId }).filter((row) => row.buyerId),
    );
    return town.as(buyerId)(toursApi.planOpenHouses, { start, end: later(start, HOUR) });
  },
};

export const weights = {
  plan: 3,
  send: 1,
  move: 1,
  cancel: 1,
  removeStop: 1,
  sayLate: 1,
  writeNote: 1,
};

const requestOf = ({ rows }, { requestId }) => byId(rows.showingRequests, requestId);

export const invariants = {
  'a stop is planned for the time that its showing has, or is asked for': (town) =>
    stopsOf(town, live(town)).filter((stop) => {
      const request = requestOf(town, stop);
      if (!request || !(stop.start > town.now)) return false;
      const { status, suggestedStart, expiresAt, slots, eventId, lateMinutes } = request;
      if (status !== 'requested' && status !== 'confirmed') return true;
      const asked = suggestedStart ?? (expiresAt && slots[0]);
      return (
        stop.start !== (asked ?? later(byId(town.rows.events, eventId).start, lateMinutes * 60_000))
      );
    }),

  "no tour goes ahead for someone who is no longer the agent's client": (town) =>
    stopsOf(
      town,
      live(town).filter(
        ({ agentId, buyerId }) => agentId && buyerId && agentOf(town.rows, buyerId) !== agentId,
      ),
    ).filter(({ start }) => start > town.now),

  'a stop that leaves a sent tour takes its coming showing with it': (town) =>
    town.before.tourStops.filter(
      (stop) =>
        stop.start > town.now &&
        byId(town.before.tours, stop.tourId).sentAt &&
        byId(town.rows.tourStops, stop.id)?.requestId !== stop.requestId &&
        ['requested', 'confirmed'].includes(requestOf(town, stop)?.status),
    ),
};

export const secrets = ({ rows }) =>
  rows.stopThoughts.map(({ note, userId, stopId }) => ({
    text: note,
    readers: [userId, ...householdOf(rows, userId), agentOf(rows, userId)],
    params: { tourId: byId(rows.tourStops, stopId).tourId },
  }));
