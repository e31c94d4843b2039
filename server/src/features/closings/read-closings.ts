import type { Closing, ClosingRole } from '@open-house/contract/closings/closing';
import {
  DUE_SOON_DAYS,
  MILESTONE_KINDS,
  type DueStep,
} from '@open-house/contract/closings/milestone';
import type { Page } from '@open-house/contract/core/reply';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SignedIn } from '../../access/roles';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { buyersOf, closingsOf } from '../parties/closing-parties';
import { listingsWhere } from '../parties/parties';

const CLOSINGS_PER_PAGE = 10;
const STEPS_PER_PAGE = 5;

/** A listing can be withdrawn or closed without a word to its tracker, which then falls silent. */
export const isUnderWay = sql<boolean>`(closings.status = 'open' and listings.status in ('active', 'under_offer'))`;

/** Negative for a sale under way, the soonest first. Positive for the rest, the latest first. */
const NEXT_TO_CLOSE = sql`(date '9999-12-31' - closing_on) * case when ${isUnderWay} then -1 else 1 end`;

function selectClosings({ db, caller }: Context & SignedIn) {
  const buyers = sql`from closing_parties party join users on users.id = user_id
    where closing_id = closings.id and left_at is null`;
  const role = sql<ClosingRole>`case
    when listings.id = ${listingsWhere(caller.id, 'sell')} then 'seller'
    when exists (select ${buyers} and user_id = ${caller.id}) then 'buyer'
    when listings.id = ${listingsWhere(caller.id, 'manage')} then 'agent'
    when listings.id = ${listingsWhere(caller.id, 'prepare')} then 'team'
    else 'buyer_agent' end`;
  return db
    .selectFrom('closings')
    .innerJoin('listings', 'listings.id', 'closings.listingId')

    .select(['closings.id', 'closings.status', 'acceptedOn', 'closingOn', 'mortgage'])
    .select((eb) => [
      sql<
        Closing['inviteExpiresAt']
      >`(select max(expires_at) from invitations where subject_id = closings.id)`.as(
        'inviteExpiresAt',
      ),
      buyersOf('closings.id').as('buyers'),
      sql<string | null>`(select string_agg(display_name, ' and ' order by party.id) ${buyers})`.as(
        'buyerName',
      ),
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
  return readPage(
    selectClosings(context).where('closings.id', '=', closingsOf(context.caller.id)),
    {
      by: NEXT_TO_CLOSE,
      keyType: 'integer',
      id: 'closings.id',
      direction: 'asc',
      cursor,
      size: CLOSINGS_PER_PAGE,
    },
  );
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
      .where('closings.id', '=', closingsOf(caller.id))
      .where(isUnderWay)
      .where('done', '=', false)
      .where('due', '<=', horizon),
    {
      by: 'due',
      keyType: 'day',
      id: 'milestones.id',
      direction: 'asc',
      cursor,
      size: STEPS_PER_PAGE,
    },
  );
}
