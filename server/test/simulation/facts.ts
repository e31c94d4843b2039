// What commands and invariants ask of the rows.
import { may, needsLicense } from '@open-house/contract/parties/parts';
import { isDeepStrictEqual } from 'node:util';

const matches = (facts) => (row) =>
  Object.entries(facts).every(([name, wanted]) => [wanted].flat().includes(row[name]));

/** The rows with these values. A list stands for any of its values. */
export const where = (table, facts) => table.filter(matches(facts));
export const has = (table, facts) => table.some(matches(facts));
export const byId = (table, id) => table.find((row) => row.id === id);
export const column = (table, name) => table.map((row) => row[name]);

/** The rows that the last step added or altered, each with what it `was`. */
export function changed({ rows, before }, table) {
  if (rows[table] === before[table]) return [];
  return rows[table].flatMap((row) => {
    const was = byId(before[table], row.id);
    return isDeepStrictEqual(row, was) ? [] : { ...row, was };
  });
}

export const removed = ({ rows, before }, table) =>
  rows[table] === before[table] ? [] : before[table].filter(({ id }) => !byId(rows[table], id));

export const adminOf = (rows) => rows.users.find(({ isAdmin }) => isAdmin).id;

export const consumers = (rows) =>
  column(where(rows.users, { role: ['buyer', 'seller'], isAdmin: false }), 'id');

export const verifiedAgents = (rows) =>
  column(where(rows.agentProfiles, { status: 'verified' }), 'userId');

export const agentOf = (rows, userId) => where(rows.buyerProfiles, { userId })[0]?.agentId;

const partiesThatMay = (rows, listingId, right) =>
  where(rows.presentParties, { listingId }).filter(({ part }) => may(part, right));

export const whoHas = (rows, listingId, right) =>
  column(partiesThatMay(rows, listingId, right), 'userId');

/** Those who have the right and, if it takes one, a verified license. */
export function whoCan(rows, listingId, right) {
  const licensed = verifiedAgents(rows);
  return partiesThatMay(rows, listingId, right).flatMap(({ part, userId }) =>
    !needsLicense(part) || licensed.includes(userId) ? userId : [],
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

export const comingEvents = ({ rows, now }) =>
  rows.events.filter(({ end, cancelledAt }) => !cancelledAt && end > now);

export const liveEvents = (town) => comingEvents(town).filter(({ start }) => start <= town.now);

export const ownerOf = (rows, visit) =>
  visit.buyerId ?? where(rows.visitOwners, { visitId: visit.id })[0]?.buyerId;

/** They did it themselves, or the last step sent them a notice about the home. */
export const knowsOfStep = (town, userId, listingId) =>
  town.step.callers.includes(userId) ||
  where(changed(town, 'notifications'), { userId }).some(
    ({ was, data }) => !was && data.listingId === listingId,
  );
