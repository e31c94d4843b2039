import { visitsApi } from '@open-house/contract/visits/endpoints';
import {
  asParty,
  column,
  consumers,
  has,
  liveEvents,
  ownerOf,
  removed,
  sellingSide,
  where,
  whoHas,
  without,
} from '../../../test/simulation/facts';

const phoneFor = (id) => `617-55${id.slice(3, 8)}`;

function checkIn({ rows, pick, as, newId }, { id: eventId, listingId, qrToken }, times) {
  const cameAlready = where(rows.visits, { eventId }).map((visit) => ownerOf(rows, visit));
  const buyer = as(
    pick(without(consumers(rows), [...cameAlready, ...whoHas(rows, listingId, 'sell')])),
  );
  const id = newId();
  const choices = { anonymous: pick([true, true, false]), phone: phoneFor(id), textConsent: true };
  return buyer(visitsApi.checkIn, { id, eventId, qrToken, ...choices, ...times });
}

export const commands = {
  checkIn: (town) => checkIn(town, town.pick(liveEvents(town))),

  sendQueuedCheckIn(town) {
    const wasHeld = ({ start, cancelledAt }) => start < (cancelledAt ?? town.now);
    const event = town.pick(town.rows.events.filter(wasHeld));
    return checkIn(town, event, { checkedInAt: event.start, sentAt: town.now });
  },

  addGuest(town) {
    const { id: eventId, hostId } = town.pick(liveEvents(town));
    const id = town.newId();
    const guest = { guestName: town.newText('Guest'), phone: phoneFor(id), textConsent: true };
    const choices = { anonymous: town.pick([true, false, false]), represented: false };
    return town.as(hostId)(visitsApi.addGuest, { id, eventId, ...guest, ...choices });
  },

  leaveOut(town) {
    const {
      id: visitId,
      eventId,
      listingId,
      leftOut,
    } = town.pick(where(town.rows.visits, { anonymous: false }));
    return asParty(
      town,
      listingId,
      'manage',
    )(visitsApi.leaveOut, { eventId, visitId, leftOut: !leftOut });
  },
};

export const weights = { checkIn: 10, sendQueuedCheckIn: 4, addGuest: 4 };

/** A claim may fold a guest's visit into a like one that an account made to the same event. */
const wasFolded = ({ step, rows }, { guest, eventId, anonymous }) =>
  guest &&
  step.name === 'guest-messages.claim' &&
  where(rows.visits, { eventId, anonymous }).some(({ id }) =>
    has(rows.visitOwners, { visitId: id }),
  );

export const invariants = {
  'no sign-in is lost': (town) =>
    removed(town, 'visits').filter(
      (visit) =>
        !(visit.enteredByHost && town.step.name === 'hosting.removeGuest') &&
        !wasFolded(town, visit),
    ),

  'an anonymous visit holds nothing of who made it': ({ rows }) =>
    where(rows.visits, { anonymous: true }).filter(
      (visit) => visit.buyerId ?? visit.guestName ?? visit.phone ?? visit.email,
    ),
};

export function secrets({ rows }) {
  // A number stays in the contacts of any agent who was given it.
  const agents = column(rows.agentProfiles, 'userId');
  return rows.visits
    .filter(({ phone }) => phone)
    .map(({ phone, buyerId, eventId, listingId }) => ({
      text: phone,
      readers: [buyerId, ...sellingSide(rows, listingId).filter((id) => agents.includes(id))],
      params: { eventId, listingId },
    }));
}
