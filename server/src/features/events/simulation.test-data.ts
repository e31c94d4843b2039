import { eventsApi } from '@open-house/contract/events/endpoints';
import {
  asParty,
  byId,
  changed,
  column,
  comingEvents,
  homes,
  isEligibleAgent,
  isUnclaimed,
  knowsOfStep,
  liveEvents,
  where,
  whoCan,
  whoHas,
} from '../../../test/simulation/facts';
import { someSpan } from '../../../test/simulation/times';

function create(town, span) {
  const { id: listingId } = town.pick(homes(town.rows, 'draft', 'active', 'under_offer'));
  const plan = { type: 'open_house', capacity: town.pick([null, null, 2]), ...span };
  return asParty(town, listingId, 'manage')(eventsApi.create, { listingId, ...plan });
}

export const commands = {
  schedule: (town) => create(town, someSpan(town)),
  startNow: (town) => create(town, someSpan(town, town.now)),

  move(town) {
    const {
      id: eventId,
      listingId,
      capacity,
    } = town.pick(comingEvents(town).filter(({ start }) => start > town.now));
    return asParty(
      town,
      listingId,
      'prepare',
    )(eventsApi.update, { eventId, capacity, ...someSpan(town) });
  },

  pickHost(town) {
    const { id: eventId, listingId } = town.pick(comingEvents(town));
    const hostId = town.pick(whoCan(town.rows, listingId, 'host'));
    return asParty(town, listingId, 'prepare')(eventsApi.pickHost, { eventId, hostId });
  },

  endEarly(town) {
    const { id: eventId, hostId } = town.pick(liveEvents(town));
    return town.as(hostId)(eventsApi.end, { eventId });
  },

  cancel(town) {
    const { id: eventId, listingId } = town.pick(comingEvents(town));
    return asParty(town, listingId, 'prepare')(eventsApi.cancel, { eventId });
  },
};

export const weights = { schedule: 4, startNow: 5, move: 3, endEarly: 1 };

const holdersOf = (rows, { id: eventId, listingId, hostId }) => [
  ...column(where(rows.rsvps, { eventId, cancelled: false }), 'buyerId'),
  ...whoHas(rows, listingId, 'sell'),
  hostId,
];

const isRetimed = ({ was, ...event }) =>
  was && ['start', 'end', 'cancelledAt'].some((time) => was[time] !== event[time]);

export const invariants = {
  'no coming event is on a withdrawn or closed home': (town) =>
    comingEvents(town).filter(({ listingId }) =>
      ['withdrawn', 'closed'].includes(byId(town.rows.listings, listingId).status),
    ),

  'every event that is yet to start has a host who can open it': (town) =>
    comingEvents(town).filter(
      ({ hostId, start, listingId }) =>
        start > town.now &&
        !isUnclaimed(town.rows, listingId) &&
        !isEligibleAgent(town.rows, hostId),
    ),

  'everyone who holds a time that changed was told': (town) =>
    changed(town, 'events')
      .filter(isRetimed)
      .flatMap((event) =>
        holdersOf(town.before, event)
          .filter(
            (userId) =>
              byId(town.rows.users, userId) && !knowsOfStep(town, userId, event.listingId),
          )
          // An agent who can no longer act is told that, and not of each event.
          .filter((userId) => userId !== event.hostId || isEligibleAgent(town.rows, userId))
          .map((userId) => ({ untold: town.nameOf(userId), event })),
      ),
};

export const secrets = ({ rows }) =>
  rows.events.map(({ id: eventId, listingId, hostId, qrToken }) => ({
    text: qrToken,
    readers: [...whoHas(rows, listingId, 'manage'), ...(hostId ? [hostId] : [])],
    params: { eventId, listingId },
  }));
