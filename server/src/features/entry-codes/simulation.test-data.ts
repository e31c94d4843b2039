import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { showingLinksApi } from '@open-house/contract/showing-links/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import {
  asParty,
  changed,
  has,
  verifiedAgents,
  where,
  whoHas,
  without,
} from '../../../test/simulation/facts';
import { isRefused } from '../../../test/simulation/town';
import { entryCodeOf } from '../showing-rules/simulation.test-data';
import {
  attenderOf,
  bookings,
  hasLink,
  isAttended,
  openShowing,
} from '../showings/simulated.test-data';

const hasCode = (rows, listingId) =>
  where(rows.showingRules, { listingId }).some(({ encryptedEntryCode }) => encryptedEntryCode);

const isReleased = (rows, { id: requestId, listingId }) =>
  has(rows.entryCodeReleases, { requestId, releaserId: whoHas(rows, listingId, 'manage') });

/** The showings whose agent may see the code at this instant. */
const withDoorOpen = (rows, instant) =>
  bookings(rows)
    .filter(
      ({ start, end, outcome }) => !outcome && later(start, -HOUR) <= instant && instant < end,
    )
    .filter(
      (booking) => isAttended(rows, booking) && (booking.agentId ?? isReleased(rows, booking)),
    );

async function look(town, request) {
  if (request.agentId)
    return town.as(request.agentId)(entryCodesApi.look, { requestId: request.id });
  return (await openShowing(town, request)).submit({ action: 'look' });
}

const tryLooking = (town, request) =>
  look(town, request).catch((error) => isRefused(error) || Promise.reject(error));

const newLooks = (town) => changed(town, 'entryCodeLooks').filter(({ was }) => !was);

export const commands = {
  /** Other showings are hours away, and the clock seldom stops inside one. */
  async bookSoon(town) {
    const { rows, pick, as, now } = town;
    const { id: listingId } = pick(
      where(rows.listings, { inSearch: true }).filter(({ id }) => hasCode(rows, id)),
    );
    const [lister, slot] = [
      asParty(town, listingId, 'manage'),
      later(now, pick([10, 50]) * MINUTE),
    ];
    const outsiders = without(verifiedAgents(rows), whoHas(rows, listingId, 'view'));
    const agentId = pick(pick([outsiders, [null]]));
    if (!agentId) {
      const caller = { name: town.newText('Caller'), sendTo: `${town.newId()}@example.test` };
      const { id } = await lister(showingsApi.enter, {
        listingId,
        kind: 'showing',
        slot,
        ...caller,
      });
      await lister(showingLinksApi.issue, { requestId: id });
      return tryLooking(town, { id });
    }
    const { id, status } = await as(agentId)(showingsApi.requestAsAgent, {
      listingId,
      slots: [slot],
    });
    if (status === 'requested') await lister(showingsApi.confirm, { requestId: id, slot });
  },

  /** The next showing by link, whose agent then tries at once. */
  async release(town) {
    const { rows, pick, now } = town;
    const toCome = bookings(rows).filter((booking) => hasLink(rows, booking) && booking.end > now);
    const next = pick(
      toCome.sort((one, other) => one.start.localeCompare(other.start)).slice(0, 1),
    );
    await asParty(
      town,
      next.listingId,
      'manage',
    )(entryCodesApi.release, { requestId: next.id, knowsLicenseIsUnchecked: true });
    await tryLooking(town, next);
  },

  withhold(town) {
    const { id, listingId } = town.pick(
      bookings(town.rows).filter((booking) => isReleased(town.rows, booking)),
    );
    return asParty(town, listingId, 'manage')(entryCodesApi.withhold, { requestId: id });
  },

  look(town) {
    const { rows, pick, now } = town;
    return look(
      town,
      pick(withDoorOpen(rows, now).filter(({ listingId }) => hasCode(rows, listingId))),
    );
  },

  /** Too early, too late, after a cancellation or with no release. */
  tryToLook(town) {
    const { rows, pick } = town;
    const requests = rows.showingRequests.filter(
      (request) => hasCode(rows, request.listingId) && (request.agentId ?? hasLink(rows, request)),
    );
    return tryLooking(town, pick(requests.slice(-5)));
  },

  reopenOldLook(town) {
    const { rows, pick } = town;
    const { id, eventId } = pick(rows.entryCodeLooks.filter(({ outsideAgent }) => outsideAgent));
    return openShowing(town, pick(where(rows.showingRequests, { eventId })), `?look=${id}`);
  },
};

export const weights = {
  bookSoon: 5,
  release: 4,
  withhold: 1,
  look: 6,
  tryToLook: 3,
  reopenOldLook: 1,
};

export const invariants = {
  "only a showing's agent sees the entry code, from an hour before it, and by link only once released":
    (town) =>
      newLooks(town).filter(
        ({ eventId, agentId, lookedAt }) =>
          !has(withDoorOpen(town.rows, lookedAt), { eventId, agentId }),
      ),
};

/** Whoever reads it does so by a look that is logged in that very step. */
export const secrets = (town) =>
  town.rows.showingRules.map(({ listingId }) => {
    const requests = where(town.rows.showingRequests, { listingId });
    const looked = requests.filter(({ eventId }) => has(newLooks(town), { eventId }));
    return {
      text: entryCodeOf(listingId),
      readers: looked.map(attenderOf),
      params: { listingId, requestId: requests.at(-1)?.id },
    };
  });
