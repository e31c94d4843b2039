import type { DueStep } from '@open-house/contract/closings/milestone';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type RawBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';

const DAYS_AHEAD = 7;
const STEPS_PER_PAGE = 5;

/** The ids of the closings that someone runs, buys in, sells in, or has a client in. */
export function closingsOf(userId: string): RawBuilder<string> {
  return sql`any(array(
    select id from closings where agent_id = ${userId} or buyer_id = ${userId}
    union all
    select closings.id from listings join closings on closings.listing_id = listings.id
    where seller_id = ${userId}
    union all
    select closings.id from buyer_profiles join closings on closings.buyer_id = user_id
    where buyer_profiles.agent_id = ${userId}
  ))`;
}

export function pageOfDueSteps(
  { db, now }: Context,
  agentId: string,
  cursor?: string | null,
): Promise<Page<DueStep>> {
  const horizon = sql<string>`(${now}::timestamptz at time zone time_zone)::date + ${sql.lit(DAYS_AHEAD)}`;
  return readPage(
    db
      .selectFrom('closings')
      .innerJoin('listings', 'listings.id', 'closings.listingId')
      .innerJoin('milestones', 'milestones.closingId', 'closings.id')
      .selectAll('milestones')
      .select(listingBriefOf('closings.listingId').as('listing'))
      .where('closings.id', '=', closingsOf(agentId))
      .where('closings.status', '=', 'open')
      .where('listings.status', 'in', ['active', 'under_offer'])
      .where('done', '=', false)
      .where('due', '<=', horizon),
    { by: 'due', id: 'milestones.id', direction: 'asc', cursor, size: STEPS_PER_PAGE },
  );
}
