import type { Closing, ClosingRole } from '@open-house/contract/closings/closing';
import {
  DUE_SOON_DAYS,
  MILESTONE_KINDS,
  type DueStep,
} from '@open-house/contract/closings/milestone';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SignedIn } from '../../access/roles';
import type { Caller } from '../../access/sessions';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';

const CLOSINGS_PER_PAGE = 10;
const STEPS_PER_PAGE = 5;

/** A listing can be withdrawn or closed without a word to its tracker, which then falls silent. */
export const isUnderWay = sql<boolean>`(closings.status = 'open' and listings.status in ('active', 'under_offer'))`;

/** Negative for a sale under way, the soonest first. Positive for the rest, the latest first. */
const NEXT_TO_CLOSE = sql`(date '9999-12-31' - closing_on) * case when ${isUnderWay} then -1 else 1 end`;

/** The ids of the closings that an agent runs or has a client in, or that anyone else buys or sells in. */
function closingsOf({ id, role }: Caller): RawBuilder<string> {
  return role === 'agent'
    ? sql`any(array(
        select id from closings where agent_id = ${id}
        union all
        select closings.id from buyer_profiles join closings on closings.buyer_id = user_id
        where buyer_profiles.agent_id = ${id}
      ))`
    : sql`any(array(
        select id from closings where buyer_id = ${id}
        union all
        select closings.id from listings join closings on closings.listing_id = listings.id
        where seller_id = ${id}
      ))`;
}

function selectClosings({ db, caller }: Context & SignedIn) {
  const role = sql<ClosingRole>`case ${caller.id}::uuid
    when closings.agent_id then 'agent' when seller_id then 'seller' when buyer_id then 'buyer'
    else 'buyer_agent' end`;
  return db
    .selectFrom('closings')
    .innerJoin('listings', 'listings.id', 'closings.listingId')
    .leftJoin('users as buyer', 'buyer.id', 'closings.buyerId')
    .select(['closings.id', 'closings.status', 'acceptedOn', 'closingOn', 'mortgage'])
    .select((eb) => [
      'inviteExpiresAt',
      'buyer.displayName as buyerName',
      role.as('yourRole'),
      listingBriefOf('closings.listingId').as('listing'),
      jsonArrayFrom(
        eb
          .selectFrom('milestones')
          .selectAll('milestones')
          .whereRef('closingId', '=', 'closings.id')
          .orderBy('due')
          .orderBy(sql`array_position(${MILESTONE_KINDS}::text[], kind)`)
          .orderBy('followsClosing')
          .orderBy('title'),
      ).as('milestones'),
    ]);
}

export function readClosing(context: Context & SignedIn, closingId: string): Promise<Closing> {
  return selectClosings(context).where('closings.id', '=', closingId).executeTakeFirstOrThrow();
}

export async function findLatestClosing(
  context: Context & SignedIn,
  listingId: string,
): Promise<Closing | null> {
  const latest = await selectClosings(context)
    .where('closings.listingId', '=', listingId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? null;
}

export function pageOfClosings(
  context: Context & SignedIn,
  cursor?: string | null,
): Promise<Page<Closing>> {
  return readPage(selectClosings(context).where('closings.id', '=', closingsOf(context.caller)), {
    by: NEXT_TO_CLOSE,
    id: 'closings.id',
    direction: 'asc',
    cursor,
    size: CLOSINGS_PER_PAGE,
  });
}

export function pageOfDueSteps(
  { db, now, caller }: Context & SignedIn,
  cursor?: string | null,
): Promise<Page<DueStep>> {
  const horizon = sql<string>`(${now}::timestamptz at time zone time_zone)::date + ${sql.lit(DUE_SOON_DAYS)}`;
  return readPage(
    db
      .selectFrom('closings')
      .innerJoin('listings', 'listings.id', 'closings.listingId')
      .innerJoin('milestones', 'milestones.closingId', 'closings.id')
      .selectAll('milestones')
      .select(listingBriefOf('closings.listingId').as('listing'))
      .where('closings.id', '=', closingsOf(caller))
      .where(isUnderWay)
      .where('done', '=', false)
      .where('due', '<=', horizon),
    { by: 'due', id: 'milestones.id', direction: 'asc', cursor, size: STEPS_PER_PAGE },
  );
}
