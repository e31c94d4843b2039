import type { Month, MonthFigures, MonthSummary } from '@open-house/contract/months/month';
import { sql, type RawBuilder } from 'kysely';
import { nestedRow } from '../../db/nested';
import type { Context } from '../../services';
import { IS_BUYING } from '../visits/is-buying';

/** An agent's own work anywhere, or everyone's at a team's listings and for its buyers. */
type Scope = { agentId: string } | { teamId: string };

function wasThereAtClosing(membership: string): RawBuilder<boolean> {
  const [joinedAt, leftAt] = ['joinedAt', 'leftAt'].map((column) =>
    sql.ref(`${membership}.${column}`),
  );
  return sql`(${joinedAt} <= closed_at and closed_at < coalesce(${leftAt}, 'infinity'))`;
}

const IS_COUNTED = sql`not visits.left_out and ${IS_BUYING}`;
const PERSON = sql`coalesce(buyer_id::text, lower(guest_name) || coalesce(visits.phone, visits.email))`;

/** Each row counts once, by `key`, toward one `figure` and to one agent's credit. */
function creditsIn(
  { now }: Context,
  month: Month,
  scope: Scope,
): RawBuilder<Record<string, unknown>> {
  const isInMonth = (instant: string): RawBuilder<boolean> =>
    sql`to_char(${sql.ref(instant)} at time zone listings.time_zone, 'YYYY-MM') = ${month}`;
  const isInScope = (team: string, ...agents: string[]): RawBuilder<boolean> =>
    'teamId' in scope
      ? sql`${sql.ref(team)} = ${scope.teamId}`
      : sql`${scope.agentId} in (${sql.join(agents.map((column) => sql.ref(column)))})`;
  return sql`(
    with held as (
      select events.id, events.type, coalesce(host_id, former_host_id) as agent_id
      from events join listings on listings.id = listing_id
      where ${isInScope('teamId', 'hostId', 'formerHostId')} and ${isInMonth('start')}
        and start <= ${now} and (cancelled_at is null or exists (select from visits where event_id = events.id))
    ), closed as not materialized (
      select * from closings where status = 'closed' and to_char(closing_on, 'YYYY-MM') = ${month}
    )
    select type as figure, agent_id, id::text as key from held
    union all
    select 'visitor', held.agent_id, visits.id::text from held join visits on event_id = held.id
    where ${IS_COUNTED}
    union all
    select 'lead', leads.agent_id, coalesce(${PERSON}, visits.id::text)
    from leads join visits on visits.id = visit_id join listings on listings.id = listing_id
    where ${isInScope('leads.teamId', 'leads.agentId')} and ${isInMonth('checkedInAt')} and ${IS_COUNTED}
    union all
    select 'closing', party.user_id, closed.id::text
    from closed join listings on listings.id = closed.listing_id
    left join listing_parties party on party.listing_id = listings.id and part in ('lead', 'co_agent')
      and ${wasThereAtClosing('party')}
    where ${isInScope('teamId', 'party.userId')}
    union all
    select 'closing', party.user_id, closed.id::text
    from closed join closing_parties party on party.closing_id = closed.id and part = 'buyer_agent'
      and ${wasThereAtClosing('party')}
    left join team_members member on member.user_id = party.user_id and ${wasThereAtClosing('member')}
    where ${isInScope('member.teamId', 'party.userId')}
  )`;
}

/** A month is the one at each home. An agent who has since deleted their account is in the total alone. */
export async function countMonth(
  context: Context,
  month: Month,
  scope: Scope,
): Promise<MonthSummary> {
  const count = (figure: string): RawBuilder<number> =>
    sql`count(distinct key) filter (where figure = ${figure})`;
  const closed = sql`from closings where closings.id = any(
    (array_agg(key) filter (where figure = 'closing'))::uuid[]
  )`;
  const figures = sql<MonthFigures>`
    ${count('open_house')} as open_houses, ${count('visitor')} as visitors, ${count('lead')} as leads,
    ${count('private')} as showings, ${count('closing')} as closings,
    (select coalesce(sum(price), 0)::text ${closed}) as closed_volume,
    (select count(*) ${closed} and price is null) as unpriced`;
  return context.db
    .with('credits', () => creditsIn(context, month, scope))
    .selectNoFrom([
      nestedRow<MonthFigures>(sql`select ${figures} from credits`).as('total'),
      sql<MonthSummary['agents']>`to_json(array(
        select portion from (
          select users.id, display_name as name, ${figures}
          from credits join users on users.id = agent_id group by users.id
        ) portion order by name
      ))`.as('agents'),
    ])
    .executeTakeFirstOrThrow();
}
