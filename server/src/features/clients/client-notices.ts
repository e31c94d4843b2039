import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { withdrawNotices } from '../notifications/withdraw';
import { isOnSellingSide, onSellingSideSince } from '../parties/selling-side';

const HOME = sql`(notifications.data ->> 'listingId')::uuid`;
const IS_ABOUT_A_VISIT = sql`type in ('client_checked_in', 'concern_answered')`;

/** What a former client addressed to this agent, about a home that the agent sells, stays. */
export function withdrawNoticesOfClients(
  context: Context,
  { agentId, buyerIds }: { agentId: string; buyerIds: string[] },
): Promise<void> {
  return withdrawNotices(
    context,
    [agentId],
    sql`about_user_id = any(${buyerIds}) and ${HOME} is not null
      and (${IS_ABOUT_A_VISIT} or not ${isOnSellingSide(agentId, HOME)})`,
  );
}

/**
 * For agents who join a selling side, having heard of their clients' visits to that home. Their
 * teammates join it with them.
 */
export async function withdrawNoticesOfVisits(
  context: Context,
  agentIds: string[],
  listingId: SqlId,
): Promise<void> {
  const teammates = await context.db
    .selectFrom('teamMembers as own')
    .innerJoin('teamMembers as mate', 'mate.teamId', 'own.teamId')
    .select('mate.userId as id')
    .where('own.userId', '=', anyOf(agentIds))
    .where((eb) => eb.and({ 'own.leftAt': null, 'mate.leftAt': null }))
    .execute();
  await withdrawNotices(
    context,
    [...agentIds, ...idsOf(teammates)],
    sql`${IS_ABOUT_A_VISIT} and ${HOME} = ${listingId}`,
  );
}

/** The same when someone joins a team, which puts its members on each other's selling sides. */
export async function withdrawNoticesInTeam(
  context: Context,
  { teamId }: { teamId: string },
): Promise<void> {
  const members = await context.db
    .selectFrom('teamMembers')
    .select('userId as id')
    .where((eb) => eb.and({ teamId, leftAt: null }))
    .execute();
  const joinedAt = onSellingSideSince(sql.ref('notifications.userId'), HOME);
  await withdrawNotices(
    context,
    idsOf(members),
    sql`${IS_ABOUT_A_VISIT} and created_at <= ${joinedAt}`,
  );
}
