// Who is in a thread now. It is never stored, so it cannot fall behind a link, a household or a listing.
import { partsThatMay, type Right } from '@open-house/contract/parties/parts';
import { sql, type RawBuilder } from 'kysely';
import { distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { loadEvent } from '../events/access';
import { whoMay } from '../parties/parties';
import { isShownTo } from '../visits/attendees';
import { visitIdsOf } from '../visits/owners';

export interface Member {
  id: string;
  name: string;
}

export interface VisitKey {
  id: string;
  eventId: string;
}

type Ids = RawBuilder<unknown>;

/** All that an account is in threads: itself, and each of its visits. */
export const personIdsOf = (userId: string): RawBuilder<string> =>
  sql`any(${visitIdsOf(userId)} || ${userId}::uuid)`;

const named = (ids: Ids, mayTalk: RawBuilder<unknown>): RawBuilder<Member[]> => sql`to_json(array(
  select json_build_object('id', id, 'name', display_name)
  from unnest(${ids}) with ordinality as member(id, turn) join users using (id)
  where ${mayTalk} order by turn
))`;

const agents = (ids: Ids): RawBuilder<Member[]> =>
  named(ids, sql`(select status = 'verified' from agent_profiles where user_id = users.id)`);

const consumers = (ids: Ids): RawBuilder<Member[]> => named(ids, sql`role <> 'agent'`);

const partiesWho = (right: Right): Ids => sql`array(
  select party.user_id from present_parties party
  where party.listing_id = threads.listing_id and party.part = any(${partsThatMay(right)})
  order by party.position
)`;

const CLIENTS = sql`array(
  select client.user_id from unnest(threads.client_id || array(
    select fellow.user_id from household_members fellow
    where fellow.household_id = threads.household_id and fellow.left_at is null order by fellow.id
  )) with ordinality as client(user_id, turn)
  where (select agent_id from buyer_profiles link where link.user_id = client.user_id) = threads.agent_id
  order by turn
)`;

/** Someone who only hosts at the home is in the thread once they have opened it. */
const VISITING_HOSTS = sql`array(
  select opener.user_id from thread_readers opener where opener.thread_id = threads.id and exists (
    select from events where events.listing_id = threads.listing_id and events.host_id = opener.user_id
  )
)`;

const BUYERS_AGENT = agents(sql`array[threads.agent_id]`);

/** The two sides of a row named `threads`. A visit's are found by `findHost`. */
export const SIDES = sql<Member[][]>`case threads.kind
  when 'household' then json_build_array(${BUYERS_AGENT}, ${consumers(CLIENTS)})
  when 'sellers' then json_build_array(${agents(partiesWho('manage'))}, ${consumers(partiesWho('sell'))})
  when 'agents' then json_build_array(${BUYERS_AGENT}, ${agents(sql`${partiesWho('manage')} || ${VISITING_HOSTS}`)})
  else '[]' end`;

/** Each person once. */
export const membersOf = (sides: Member[][]): Member[] => [
  ...new Map(sides.flat().map((member) => [member.id, member])).values(),
];

/** The first who may see the visit: of those preferred, then its event's host, then the home's agents. */
export async function findHost(
  context: Context,
  { id, eventId }: VisitKey,
  preferred: (string | null)[],
): Promise<Member | undefined> {
  const event = await loadEvent(context, eventId);
  const possible = [event.hostId, ...whoMay(event, 'manage')];
  const inOrder = [...preferred.filter((agentId) => possible.includes(agentId)), ...possible];
  for (const agentId of distinctUsers(inOrder)) {
    const seen = await context.db
      .selectFrom('visits')
      .select(agents(sql`array[${agentId}::uuid]`).as('by'))
      .where('id', '=', id)
      .where(isShownTo({ userId: agentId }, { eventId }))
      .executeTakeFirst();
    if (seen?.by[0]) return seen.by[0];
  }
  return undefined;
}
