// What commands and invariants ask of the rows.
import { may, needsLicense } from '@open-house/contract/parties/parts';

function matches(facts) {
  const wanted = Object.entries(facts).map(([name, values]) => [name, [values].flat()]);
  return (row) => wanted.every(([name, values]) => values.includes(row[name]));
}

/** The rows with these values. A list stands for any of its values. */
export const where = (table, facts) => table.filter(matches(facts));
export const has = (table, facts) => table.some(matches(facts));
export const byId = (table, id) => table.find((row) => row.id === id);
export const column = (table, name) => table.map((row) => row[name]);

function rowsOnlyIn(table, other) {
  if (table === other) return [];
  const others = new Set(other);
  return table.filter((row) => !others.has(row));
}

/** The rows that the last step added or altered, each with what it `was`. */
export const changed = ({ rows, before }, table) =>
  rowsOnlyIn(rows[table], before[table]).map((row) => ({
    ...row,
    was: byId(before[table], row.id),
  }));

export const removed = ({ rows, before }, table) =>
  rowsOnlyIn(before[table], rows[table]).filter(({ id }) => !byId(rows[table], id));

export const adminOf = (rows) => rows.users.find(({ isAdmin }) => isAdmin).id;

export const consumers = (rows) =>
  column(
    where(rows.users, { role: ['buyer', 'seller'], isAdmin: false, isSuspended: false }),
    'id',
  );

const isSuspended = (rows, userId) => byId(rows.users, userId).isSuspended;

export const verifiedAgents = (rows) =>
  column(where(rows.agentProfiles, { status: 'verified' }), 'userId').filter(
    (id) => !isSuspended(rows, id),
  );

/** Able to act now, or as soon as an admin has checked a new license or lifted a suspension. */
export const isEligibleAgent = (rows, userId) =>
  has(rows.users, { id: userId, role: 'agent' }) &&
  has(rows.agentProfiles, { userId, status: ['verified', 'pending'] });

export const agentCodeOf = (rows, userId) => where(rows.agentProfiles, { userId })[0].agentCode;

export const seats = (rows, facts) => where(rows.teamMembers, { leftAt: null, ...facts });

export function householdOf(rows, userId) {
  const [{ householdId } = {}] = where(rows.householdMembers, { userId, leftAt: null });
  return householdId
    ? column(where(rows.householdMembers, { householdId, leftAt: null }), 'userId')
    : [userId];
}

export const agentOf = (rows, userId) => where(rows.buyerProfiles, { userId })[0]?.agentId;

const partiesThatMay = (rows, listingId, right) =>
  where(rows.presentParties, { listingId }).filter(({ part }) => may(part, right));

export const whoHas = (rows, listingId, right) =>
  column(partiesThatMay(rows, listingId, right), 'userId');

export const hasEligibleAgent = (rows, listingId) =>
  whoHas(rows, listingId, 'manage').some((id) => isEligibleAgent(rows, id));

/** Those who have the right and, if it takes one, a verified license. */
export function whoCan(rows, listingId, right) {
  const licensed = verifiedAgents(rows);
  return partiesThatMay(rows, listingId, right).flatMap(({ part, userId }) =>
    (needsLicense(part) ? licensed.includes(userId) : !isSuspended(rows, userId)) ? userId : [],
  );
}

/** The `call` of someone who can use this right on the listing. */
export const asParty = ({ rows, pick, as }, listingId, right) =>
  as(pick(whoCan(rows, listingId, right)));

export const sellingSide = (rows, listingId) =>
  column(where(rows.sellingSides, { listingId }), 'userId');

export const without = (ids, others) => ids.filter((id) => !others.includes(id));

/** Homes of these statuses that have an agent who can act. */
export const homes = (rows, ...status) =>
  where(rows.listings, { status }).filter(({ id }) => whoCan(rows, id, 'lead').length > 0);

/** In search, and not the feed's alone. */
export const bookableHomes = (rows) =>
  where(rows.listings, { inSearch: true }).filter(({ agentId }) => agentId);

export const isUnclaimed = (rows, listingId) =>
  has(rows.listings, { id: listingId, agentId: null }) && has(rows.feedHomes, { listingId });

export const comingEvents = ({ rows, now }) =>
  rows.events.filter(({ end, cancelledAt }) => !cancelledAt && end > now);

export const liveEvents = (town) => comingEvents(town).filter(({ start }) => start <= town.now);

export const ownerOf = (rows, visit) =>
  visit.buyerId ?? where(rows.visitOwners, { visitId: visit.id })[0]?.buyerId;

/** The account whose visit it is, even if their history has another for that event. */
export const claimantOf = (rows, visitId) =>
  byId(rows.visits, visitId)?.buyerId ??
  where([...rows.visitOwners, ...rows.spareVisitOwners], { visitId })[0]?.buyerId;

/** They did it themselves, or the last step sent them a notice about the home. */
export const knowsOfStep = (town, userId, listingId) =>
  town.step.callers.includes(userId) ||
  where(changed(town, 'notifications'), { userId }).some(
    ({ was, data }) => !was && data.listingId === listingId,
  );
