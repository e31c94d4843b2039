import { partsThatMay } from '@open-house/contract/parties/parts';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import type { VisitRow } from '../visits/tables';

/** A queued sign-in may arrive after the event has changed hands. */
const HOST_AT_THE_TIME = sql`case
  when visits.checked_in_at >= coalesce(events.handed_over_at, '-infinity') then events.host_id
  else (
    select earlier.user_id from listing_parties earlier
    where earlier.listing_id = events.listing_id and earlier.event_id = events.id
      and earlier.joined_at <= visits.checked_in_at
    order by earlier.id desc limit 1
  ) end`;

/**
 * A lead belongs to the co-agent or teammate who hosted. An outside stand-in gets the console and
 * nothing else, so theirs go to the lead agent. It makes no query unless someone can be reached.
 */
export async function assignLeads(context: Context, visits: VisitRow[]): Promise<void> {
  const reachable = visits.filter(({ phone, email }) => phone ?? email);
  if (reachable.length === 0) return;
  // The lock passes over an account that is being deleted, which would fail the sign-in.
  const { rows: readers } = await sql<{ id: string }>`
    with assigned as (
      insert into leads (visit_id, agent_id, team_id)
      select visits.id, agent.id, member.team_id
      from visits
      join events on events.id = visits.event_id
      join listings on listings.id = visits.listing_id
      cross join lateral (
        select id from users where id = coalesce((
          select party.user_id from present_parties party
          where party.listing_id = listings.id and party.user_id = ${HOST_AT_THE_TIME}
            and party.part = ${anyOf(partsThatMay('host'))}
          limit 1
        ), listings.agent_id)
        for key share
      ) agent
      left join team_members member
        on member.user_id = agent.id and member.team_id = listings.team_id and member.left_at is null
      where visits.id = ${anyOf(idsOf(reachable))}
      returning agent_id, team_id
    )
    select user_id as id from assigned join team_members using (team_id)
    where (seat = 'lead' or user_id = agent_id) and left_at is null
  `.execute(context.db);
  await announce(context, 'contacts', idsOf(readers));
}
