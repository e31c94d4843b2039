import { NOT_ALLOWED, refuse, refuseField } from '@open-house/contract/core/errors';
import { valuesOf } from '@open-house/contract/core/words';
import { NOT_A_WORKING_AGENT } from '@open-house/contract/teams/endpoints';
import { isWorkingAgent, SEATS, type Member } from '@open-house/contract/teams/team';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { lockName, lockRow } from '../../db/locks';
import { atomically, type Context } from '../../services';
import type { TeamGrant } from './access';

export interface Team {
  id: string;
  name: string;
  members: Member[];
}

/** The lead, then agents, then assistants, each as they joined. */
export function membersOf({ db }: Context, teamId: string): Promise<Member[]> {
  return db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'users.id')
    .select(['users.id', 'displayName as name', 'photoId', 'seat'])
    .select(sql<boolean>`status is not distinct from 'verified'`.as('isVerified'))
    .where((eb) => eb.and({ teamId, leftAt: null }))
    .orderBy(sql`array_position(${valuesOf(SEATS)}::text[], seat)`)
    .orderBy('teamMembers.id')
    .execute();
}

/** The team as it is now. Nobody comes or goes until the transaction ends. */
export async function lockTeam(context: Context, teamId: string): Promise<Team> {
  const team = (await lockRow(context, 'teams', teamId)) ?? refuse(NOT_ALLOWED);
  return { ...team, members: await membersOf(context, teamId) };
}

/** As `lockTeam`. Someone who has none cannot join one meanwhile. */
export async function lockTeamOf(context: Context, userId: string): Promise<Team | null> {
  await lockName(context, `team-of:${userId}`);
  const seat = await context.db
    .selectFrom('teamMembers')
    .select('teamId')
    .where((eb) => eb.and({ userId, leftAt: null }))
    .executeTakeFirst();
  const team = seat && (await lockTeam(context, seat.teamId));
  return team && idsOf(team.members).includes(userId) ? team : null;
}

export const leadOf = ({ members }: Team): Member | undefined =>
  members.find(({ seat }) => seat === 'lead');

/** Refused if the lead was handed over while the request waited its turn. */
export function asLead<C extends Context & TeamGrant, T>(
  request: C,
  work: (context: C, team: Team) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) => {
    const team = await lockTeam(context, context.teamId);
    return leadOf(team)?.id === context.caller.id ? work(context, team) : refuse(NOT_ALLOWED);
  });
}

/** For an id that someone gave as `agentId`. */
export function workingAgentIn({ members }: Team, agentId: string | undefined): Member {
  const agent = members.filter(isWorkingAgent).find(({ id }) => id === agentId);
  return agent ?? refuseField('agentId', NOT_A_WORKING_AGENT);
}

/** The team that an agent's listings may belong to. They stay in it until the transaction ends. */
export async function teamOfAgent({ db }: Context, agentId: string): Promise<string | null> {
  const member = await db
    .selectFrom('teamMembers')
    .select('teamId')
    .where((eb) => eb.and({ userId: agentId, leftAt: null }))
    .where('seat', '<>', 'assistant')
    .forShare()
    .executeTakeFirst();
  return member?.teamId ?? null;
}
