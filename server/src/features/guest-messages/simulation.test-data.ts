import { links } from '@open-house/contract/core/links';
import { doorApi } from '@open-house/contract/door/endpoints';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { expect } from 'vitest';
import { browse } from '../../../test/simulation/browse';
import {
  byId,
  changed,
  claimantOf,
  column,
  consumers,
  has,
  liveEvents,
  removed,
  verifiedAgents,
  where,
  whoCan,
} from '../../../test/simulation/facts';
import { isRefused } from '../../../test/simulation/town';
import { ANONYMOUSLY, browserOf, BY_NAME } from '../door/browser.test-data';
import { findGuestLink } from '../door/guest-links';
import { mailPage, signInAtKiosk } from '../door/kiosk.test-data';

/** Each guest has a `visitId`, the `token` of their page, and the `formerTokens` that it had. */
export function setUp(town) {
  town.guests = [];
}

const threadOf = (rows, { visitId }) => where(rows.threads, { visitId })[0];
const hasThread = (rows, guest) => (threadOf(rows, guest)?.stage ?? 'empty') !== 'empty';

const unclaimed = ({ rows, guests }) =>
  guests.filter(({ visitId }) => byId(rows.visits, visitId) && !claimantOf(rows, visitId));
const talking = (town) => unclaimed(town).filter((guest) => hasThread(town.rows, guest));

function hostOf(rows, guest) {
  const { eventId, listingId } = byId(rows.visits, guest.visitId);
  const hosts = [byId(rows.events, eventId).hostId, ...whoCan(rows, listingId, 'manage')];
  return [threadOf(rows, guest)?.hostId, ...hosts].find(
    (id) => hosts.includes(id) && verifiedAgents(rows).includes(id),
  );
}

const withAHost = ({ rows }, guests) => guests.filter((guest) => hostOf(rows, guest));

const openPage = (town, { visitId, token }) => browse(town, visitId, links.guestVisit(token));
const openThread = (town, { visitId, token }, subpath = '') =>
  browse(town, visitId, links.guestThread(token) + subpath);

const write = ({ newId, newText }, page) =>
  page.submit({ form: 'messages', id: newId(), text: newText('Question') });

async function arrive(town, signingIn) {
  const { guestToken: token, status } = await signingIn;
  expect(status).toBe(200);
  const { visitId } = await findGuestLink({ ...town.server, now: town.now }, token);
  const guest = { visitId, token, formerTokens: [] };
  town.guests.push(guest);
  if (town.pick([true, false])) await confirmEmail(town, guest);
  if (town.pick([true, true, false])) await write(town, await openPage(town, guest));
}

/** A kiosk guest's page then moves to the mailed link. */
async function confirmEmail(town, guest) {
  const page = await openPage(town, guest);
  const url = await mailPage(town.server, page, `guest-${town.newId()}@example.test`);
  const confirming = await browserOf(town.server).open(url);
  const { guestToken, status } = await confirming.submit({ form: 'confirm' });
  expect(status).toBe(200);
  guest.formerTokens.push(guest.token);
  guest.token = guestToken;
}

const hostedEvents = (town) => where(liveEvents(town), { hostId: verifiedAgents(town.rows) });

export const commands = {
  arriveAtDoor(town) {
    const { id, qrToken } = town.pick(hostedEvents(town));
    const choices = town.pick([ANONYMOUSLY, ANONYMOUSLY, BY_NAME]);
    const event = { checkInUrl: links.door(id, qrToken) };
    return arrive(town, browserOf(town.server).checkIn(event, choices));
  },

  arriveAtKiosk(town) {
    const event = town.pick(hostedEvents(town));
    const host = { call: town.as(event.hostId) };
    return arrive(town, signInAtKiosk(host, event, browserOf(town.server), town.newId()));
  },

  confirmEmail: (town) => confirmEmail(town, town.pick(unclaimed(town))),

  write: async (town) =>
    write(town, await openThread(town, town.pick(withAHost(town, talking(town))))),

  /** Also to a guest who has not written, or has since claimed the visit. */
  async writeAsHost(town) {
    const { rows, pick, as, newId, newText, guests } = town;
    const present = guests.filter(({ visitId }) => byId(rows.visits, visitId));
    const guest = pick(
      withAHost(town, present).filter((each) => threadOf(rows, each)?.stage !== 'greeted'),
    );
    await as(hostOf(rows, guest))(messagesApi.sendAboutVisit, {
      id: newId(),
      visitId: guest.visitId,
      text: newText('Reply'),
    });
  },

  async read(town) {
    const { rows, pick } = town;
    const guest = pick(talking(town));
    const { html } = await openThread(town, guest);
    const delivered = column(where(rows.threadLogs, { personId: guest.visitId }), 'messageId');
    const shown = where(rows.messages, { id: delivered, isHidden: false }).slice(-20);
    expect(column(shown, 'text').filter((text) => !html.includes(text.slice(-8)))).toEqual([]);
  },

  /** Whoever holds such a link is nobody, so any message that they are shown is a leak. */
  async readByEndedLink(town) {
    const { rows, pick, guests } = town;
    const ended = guests.flatMap(({ visitId, token, formerTokens }) => {
      if (claimantOf(rows, visitId)) return [token, ...formerTokens];
      return byId(rows.visits, visitId)?.enteredByHost ? formerTokens : [];
    });
    const url = links.guestThread(pick(ended));
    await browse(town, null, url).catch((error) => isRefused(error) || Promise.reject(error));
  },

  async mute(town) {
    const guest = town.pick(talking(town));
    const isMuted = !has(town.rows.threadReaders, { personId: guest.visitId, isMuted: true });
    await (await openThread(town, guest)).submit({ form: 'mute', isMuted });
  },

  async block(town) {
    const guest = town.pick(withAHost(town, talking(town)));
    const personId = hostOf(town.rows, guest);
    const isBlocked = !has(town.rows.blocks, { blockerId: guest.visitId, blockedId: personId });
    await (await openThread(town, guest)).submit({ form: 'block', personId, isBlocked });
  },

  async shareName(town) {
    const { rows, pick, newId, newText } = town;
    const isAnonymous = ({ visitId }) => byId(rows.visits, visitId).anonymous;
    const guest = pick(withAHost(town, talking(town)).filter(isAnonymous));
    const told = { name: newText('Unmasked'), email: `${newId()}@example.test` };
    await (
      await openThread(town, guest, '/name')
    ).submit({ ...told, agentId: hostOf(rows, guest) });
  },

  claim: (town) =>
    town.as(town.pick(consumers(town.rows)))(doorApi.claim, {
      guestToken: town.pick(unclaimed(town)).token,
    }),
};

export const weights = {
  ...{ arriveAtDoor: 3, arriveAtKiosk: 3, writeAsHost: 4 },
  ...{ confirmEmail: 1, readByEndedLink: 1, mute: 1, block: 1, shareName: 1, claim: 1 },
};

function addressesOf(rows, visitId) {
  const isQuiet = has(rows.threadReaders, { personId: visitId, isMuted: true });
  const confirmed = where(rows.guestEmails, { visitId }).filter(({ confirmedAt }) => confirmedAt);
  return isQuiet || claimantOf(rows, visitId) ? [] : column(confirmed, 'address').filter(Boolean);
}

export const invariants = {
  "a host's message is mailed to just the confirmed addresses of a guest who gets it unmuted": (
    town,
  ) =>
    changed(town, 'messages').flatMap(({ was, id, threadId, senderId, text }) => {
      const { visitId } = byId(town.rows.threads, threadId);
      if (was || !visitId || !senderId) return [];
      const isDelivered = has(town.rows.threadLogs, { messageId: id, personId: visitId });
      const due = isDelivered ? addressesOf(town.rows, visitId) : [];
      const mailed = column(
        town.step.sent.filter((email) => email.text.includes(text)),
        'to',
      );
      return due.sort().join() === mailed.sort().join() ? [] : { text, due, mailed };
    }),

  "a guest's words last as long as their visit, or the account that claimed it": (town) =>
    where(removed(town, 'messages'), { senderId: null }).filter(({ threadId }) => {
      const { visitId } = byId(town.before.threads, threadId);
      const claimantId = claimantOf(town.before, visitId);
      return byId(town.rows.visits, visitId) && (!claimantId || byId(town.rows.users, claimantId));
    }),
};

/** A contact can be passed on, and the name with it. */
export const secrets = ({ rows }) =>
  rows.sharedNames.map(({ name, threadId, agentId, contactId }) => {
    const { visitId } = byId(rows.threads, threadId);
    const { eventId, listingId } = byId(rows.visits, visitId);
    const keepers = column(where(rows.contacts, { name }), 'agentId');
    return {
      text: name,
      readers: [visitId, claimantOf(rows, visitId), agentId, ...keepers],
      params: { threadId, visitId, eventId, listingId, contactId },
    };
  });
