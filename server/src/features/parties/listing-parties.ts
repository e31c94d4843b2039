// The lead agent is whoever the listing's own row names. A trigger keeps that history.
import { refuse } from '@open-house/contract/core/errors';
import {
  ALREADY_A_PARTY,
  MAX_PARTIES,
  TOO_MANY_PARTIES,
  type InvitedPart,
} from '@open-house/contract/parties/parts';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { announce, announceEach } from '../../live/announce';
import type { Context } from '../../services';
import { partiesChanged } from './domain-events';
import { listingsWhere, partiesOf, whoMay, type WithParties } from './parties';
import { onSellingSideSince } from './selling-side';

/** A listing whose lock the transaction holds. */
type LockedListing = WithParties & { id: string };

/** All that someone's open screens can show of a home. */
const TOPICS = [
  'listings',
  'events',
  'visits',
  'requests',
  'reports',
  'closings',
  'compliance',
] as const;

/** Refreshes the screens of these listings' present parties, and of those who come or go. */
export async function announceParties(
  context: Context,
  listingIds: string[],
  others: string[],
): Promise<void> {
  const listings = await context.db
    .selectFrom('listings')
    .select(['id', partiesOf('listings.id').as('parties')])
    .where('id', '=', anyOf(listingIds))
    .execute();
  const hints = listings.map((listing) => ({
    listingId: listing.id,
    audience: [...whoMay(listing, 'view'), ...others],
  }));
  for (const topic of TOPICS) await announceEach(context, topic, hints);
}

export async function afterPartiesChange(
  context: Context,
  listing: LockedListing,
  change: { joined: string[]; left: string[] },
): Promise<void> {
  await announceParties(context, [listing.id], change.left);
  await emit(context, partiesChanged, { listingId: listing.id, ...change });
}

export async function joinListing(
  context: Context,
  listing: LockedListing,
  userId: string,
  part: InvitedPart,
  inviterId?: string | null,
): Promise<void> {
  if (whoMay(listing, 'follow').includes(userId)) refuse(ALREADY_A_PARTY);
  if (listing.parties.filter((party) => party.part === part).length >= MAX_PARTIES[part])
    refuse(TOO_MANY_PARTIES);
  // Or an agent who came late could see earlier visits through a second account of their own.
  const seesSince =
    part === 'seller' && inviterId ? onSellingSideSince(inviterId, listing.id) : null;
  await context.db
    .insertInto('listingParties')
    .values({ listingId: listing.id, userId, part, joinedAt: context.now, seesSince })
    .execute();
  await afterPartiesChange(context, listing, { joined: [userId], left: [] });
}

export async function leaveListing(
  context: Context,
  listing: LockedListing,
  userIds: string[],
): Promise<void> {
  const gone = await context.db
    .updateTable('listingParties')
    .set({ leftAt: context.now })
    .where('listingId', '=', listing.id)
    .where('userId', '=', anyOf(userIds))
    .where('part', 'in', ['co_agent', 'seller'])
    .where('leftAt', 'is', null)
    .returning('userId')
    .execute();
  await afterPartiesChange(context, listing, {
    joined: [],
    left: gone.map(({ userId }) => userId),
  });
}

/** Takes the place of the event's earlier host. */
export async function recordHost(
  { db, now }: Context,
  { id: eventId, listingId }: { id: string; listingId: string },
  userId: string,
): Promise<void> {
  await db
    .updateTable('listingParties')
    .set({ leftAt: now })
    .where((eb) => eb.and({ listingId, eventId, leftAt: null }))
    .execute();
  await db
    .insertInto('listingParties')
    .values({ listingId, eventId, userId, part: 'host', joinedAt: now })
    .execute();
}

/** True of whoever hosted the event, or was one of its listing's agents, at any time. */
export async function couldHaveHosted(
  { db }: Context,
  event: { id: string; listingId: string },
  userId: string,
): Promise<boolean> {
  const found = await db
    .selectFrom('listingParties')
    .select('id')
    .where((eb) => eb.and({ listingId: event.listingId, userId }))
    .where((eb) => eb('eventId', '=', event.id).or('part', 'in', ['lead', 'co_agent']))
    .executeTakeFirst();
  return found !== undefined;
}

/** Tells those who share a listing with someone whose account is going. */
export async function announceDeparture(context: Context, userId: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select distinct user_id as id from present_parties where listing_id = ${listingsWhere(userId, 'follow')}
  `.execute(context.db);
  for (const topic of ['listings', 'requests'] as const)
    await announce(context, topic, idsOf(rows));
}

/** Ends someone's part as a co-agent on each of these listings. */
export async function dropCoAgent(
  { db, now }: Context,
  listingIds: string[],
  userId: string,
): Promise<void> {
  await db
    .updateTable('listingParties')
    .set({ leftAt: now })
    .where((eb) => eb.and({ userId, part: 'co_agent', leftAt: null }))
    .where('listingId', '=', anyOf(listingIds))
    .execute();
}

/** Before an account goes: those who are on a selling side only as its teammates stay on it. */
export async function recordTeammates({ db, now }: Context, userId: string): Promise<void> {
  await sql`
    insert into listing_parties (listing_id, user_id, part, joined_at, left_at)
    select listing_id, user_id, 'teammate', min(since), ${now} from selling_sides
    where listing_id = any(array(select listing_id from listing_parties where user_id = ${userId}))
      and user_id in (
        select mate.user_id from team_members own join team_members mate using (team_id)
        where own.user_id = ${userId} and mate.user_id <> own.user_id
      )
    group by listing_id, user_id
  `.execute(db);
}
