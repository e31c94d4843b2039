import { overlaps } from '@open-house/contract/events/span';
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import {
  agentOf,
  asParty,
  bookableHomes,
  byId,
  consumers,
  has,
  hasEligibleAgent,
  verifiedAgents,
  where,
} from '../../../test/simulation/facts';
import { someHour } from '../../../test/simulation/times';

const waiting = (rows) => where(rows.showingRequests, { status: 'requested' });
const booked = (rows) => where(rows.showingRequests, { status: 'confirmed' });
const onTheApp = (requests) => requests.filter(({ buyerId, agentId }) => buyerId ?? agentId);

const wishOf = (town) => ({
  listingId: town.pick(bookableHomes(town.rows)).id,
  slots: [...new Set([someHour(town), someHour(town)])],
});

const answer = (endpoint, inputOf) => (town) => {
  const request = town.pick(town.rows.showingRequests.filter(({ expiresAt }) => expiresAt));
  return asParty(
    town,
    request.listingId,
    'prepare',
  )(endpoint, { requestId: request.id, ...inputOf?.(town, request) });
};

export const commands = {
  request: (town) => town.as(town.pick(consumers(town.rows)))(showingsApi.request, wishOf(town)),

  requestForClient(town) {
    const clients = where(town.rows.buyerProfiles, { agentId: verifiedAgents(town.rows) });
    const { userId: buyerId, agentId } = town.pick(clients);
    return town.as(agentId)(showingsApi.requestForClient, { buyerId, ...wishOf(town) });
  },

  requestAsAgent: (town) =>
    town.as(town.pick(verifiedAgents(town.rows)))(showingsApi.requestAsAgent, wishOf(town)),

  enter(town) {
    const { listingId, slots } = wishOf(town);
    const entry = { listingId, kind: 'inspection', name: 'Ivy Inspector', slot: slots[0] };
    return asParty(town, listingId, 'prepare')(showingsApi.enter, entry);
  },

  move(town) {
    const { rows, now } = town;
    const toCome = booked(rows).filter(({ eventId }) => byId(rows.events, eventId).start > now);
    const { id, buyerId, agentId } = town.pick(onTheApp(toCome));
    return town.as(buyerId ?? agentId)(showingsApi.move, {
      requestId: id,
      slots: [someHour(town)],
    });
  },

  confirm: answer(showingsApi.confirm, ({ pick, now }, { slots }) => ({
    slot: pick(slots.filter((slot) => slot > now)),
  })),
  suggest: answer(showingsApi.suggest, (town) => ({ slot: someHour(town) })),
  decline: answer(showingsApi.decline),

  accept({ rows, pick, as, now }) {
    const { id, buyerId, agentId, suggestedStart } = pick(
      onTheApp(waiting(rows)).filter((request) => request.suggestedStart > now),
    );
    return as(buyerId ?? agentId)(showingsApi.accept, { requestId: id, slot: suggestedStart });
  },

  withdraw({ rows, pick, as, now }) {
    const toCome = booked(rows).filter(({ eventId }) => byId(rows.events, eventId).start > now);
    const { id, buyerId, agentId } = pick(onTheApp([...waiting(rows), ...toCome]));
    return as(buyerId ?? agentId)(showingsApi.withdraw, { requestId: id });
  },
};

export const weights = { request: 6, confirm: 3, suggest: 3, accept: 3, decline: 1, withdraw: 1 };

export const invariants = {
  'every waiting request has someone who can answer it': ({ rows }) =>
    waiting(rows).filter(
      ({ listingId }) =>
        !hasEligibleAgent(rows, listingId) || hasLeftMarket(byId(rows.listings, listingId).status),
    ),

  'every request that is waiting or booked to come has a buyer with the screens to follow it': ({
    rows,
    now,
  }) =>
    [
      ...waiting(rows),
      ...booked(rows).filter(({ eventId }) => byId(rows.events, eventId).start > now),
    ].filter(({ buyerId }) => byId(rows.users, buyerId)?.role === 'agent'),

  "a confirmed request has a showing that stands, with its buyer's RSVP": ({ rows }) =>
    booked(rows).filter(
      ({ eventId, buyerId }) =>
        byId(rows.events, eventId).cancelledAt ||
        (buyerId && !has(rows.rsvps, { eventId, buyerId, cancelled: false })),
    ),

  'a coming showing is attended by its host or by an agent who still may': ({ rows, now }) =>
    booked(rows).filter(({ eventId, buyerId, agentId, outsideAgent }) => {
      const { start, hostAttends } = byId(rows.events, eventId);
      if (start <= now) return false;
      if (!agentId) return !hostAttends && !outsideAgent;
      return (
        has(rows.agentProfiles, { userId: agentId, status: 'rejected' }) ||
        (buyerId && agentOf(rows, buyerId) !== agentId)
      );
    }),

  'no two showings of a home overlap': ({ rows }) => {
    const showings = where(rows.events, { type: 'private', cancelledAt: null });
    return showings.filter((one) =>
      where(showings, { listingId: one.listingId }).some(
        (other) => other !== one && overlaps(one, other),
      ),
    );
  },

  'a suggested time is still free': ({ rows }) =>
    waiting(rows).filter(
      ({ listingId, suggestedStart: start, suggestedEnd: end }) =>
        start &&
        [
          ...where(rows.events, { listingId, type: 'private', cancelledAt: null }),
          ...where(rows.blockedTimes, { listingId }),
        ].some((taken) => overlaps(taken, { start, end })),
    ),
};
