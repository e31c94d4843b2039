import { links } from '@open-house/contract/core/links';
import { showingLinksApi } from '@open-house/contract/showing-links/endpoints';
import { browse } from '../../../test/simulation/browse';
import { asParty, bookableHomes, changed, where, whoHas } from '../../../test/simulation/facts';
import { someHour } from '../../../test/simulation/times';
import { bookings, hasLink, openShowing } from '../showings/simulated.test-data';

const pickLinked = ({ rows, pick }, requests) =>
  pick(requests.filter((request) => hasLink(rows, request)));

const waiting = (rows) => where(rows.showingRequests, { status: 'requested' });
const changeable = ({ rows, now }) => [
  ...waiting(rows),
  ...bookings(rows).filter(({ start }) => start > now),
];

export const commands = {
  async ask(town) {
    const { rows, pick, newId, newText, server } = town;
    const { id } = pick(bookableHomes(rows));
    const codePage = await (
      await browse(town, null, links.bookShowing(id))
    ).submit({
      ...{ name: newText('Outsider'), brokerage: 'Far Realty', licenseNo: newText('RE') },
      ...{ phone: '617 555 0133', email: `${newId()}@example.test`, channel: 'email' },
    });
    const timePage = await codePage.submit({ code: server.codeSender.sent.at(-1).code });
    await timePage.submit({ slot: someHour(town) });
  },

  issue(town) {
    const { id, listingId } = town.pick(where(bookings(town.rows), { askedBy: 'phone' }));
    return asParty(town, listingId, 'manage')(showingLinksApi.issue, { requestId: id });
  },

  open: (town) => openShowing(town, pickLinked(town, town.rows.showingRequests)),

  async accept(town) {
    const suggested = town.rows.showingRequests.filter(
      ({ suggestedStart }) => suggestedStart > town.now,
    );
    const request = pickLinked(town, suggested);
    await (
      await openShowing(town, request)
    ).submit({ action: 'accept', slot: request.suggestedStart });
  },

  async move(town) {
    const page = await openShowing(town, pickLinked(town, changeable(town)), '/move');
    await page.submit({ slot: someHour(town) });
  },

  async cancel(town) {
    const page = await openShowing(town, pickLinked(town, changeable(town)));
    await page.submit({ action: 'cancel' });
  },
};

export const weights = { ask: 4, issue: 1, move: 1, cancel: 1 };

const NEWS = {
  confirmed: /confirmed/,
  declined: /declined|expired|cancelled/,
  withdrawn: /expired|cancelled/,
};

const withNewStatus = (town) =>
  changed(town, 'showingRequests').filter(({ was, status }) => status !== was?.status);

export const invariants = {
  "an agent by link is booked only at a time that the listing's side agreed to": (town) =>
    where(withNewStatus(town), { askedBy: 'link', status: 'confirmed' }).filter(
      ({ was, listingId }) =>
        !was?.suggestedStart &&
        !whoHas(town.rows, listingId, 'coordinate').some((id) => town.step.callers.includes(id)),
    ),

  'an agent by link is told when someone else settles or ends their request': (town) =>
    withNewStatus(town).filter(
      ({ id, was, status, sendTo }) =>
        was &&
        sendTo &&
        !town.step.callers.includes(id) &&
        !where(town.step.sent, { to: sendTo }).some(({ subject }) => NEWS[status].test(subject)),
    ),
};

/** The sellers get only an outside agent's name and firm. */
export const secrets = ({ rows }) =>
  where(rows.showingRequests, { askedBy: 'link' }).map(
    ({ id, listingId, eventId, outsideAgent }) => ({
      text: outsideAgent.licenseNo,
      readers: whoHas(rows, listingId, 'prepare'),
      params: { requestId: id, listingId, eventId },
    }),
  );
