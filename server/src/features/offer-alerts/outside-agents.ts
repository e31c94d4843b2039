import type { OutsideAgent } from '@open-house/contract/offer-alerts/offer-alert';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { isInScope, isShownTo, type VisitScope } from '../visits/attendees';

const MOST_LISTED = 200;

/** The agents whom visitors named and who are not on the app. The sender sees each on a visit already. */
export async function readOutsideAgents(
  { db }: Context,
  scope: VisitScope,
  senderId: string,
): Promise<OutsideAgent[]> {
  const { rows } = await sql<OutsideAgent>`
    select min(outside_agent_name) as name, min(outside_agent_phone) as phone, count(*) as visits
    from visits
    where ${isInScope(scope)} and ${isShownTo({ userId: senderId }, scope)}
      and num_nonnulls(outside_agent_name, outside_agent_phone) > 0
    group by coalesce(outside_agent_phone, lower(outside_agent_name))
    order by min(outside_agent_phone) is null, visits desc, name, phone
    limit ${MOST_LISTED}
  `.execute(db);
  return rows;
}
