import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { valuesOf } from '@open-house/contract/core/words';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import {
  ALREADY_IN_A_TEAM,
  MAX_TEAM_MEMBERS,
  TEAM_IS_FULL,
  type teamsApi,
} from '@open-house/contract/teams/endpoints';
import type { OwnTeam, Roster, Seat, TeamInvitation } from '@open-house/contract/teams/team';
import { isVerifiedAgent, type SignedIn } from '../../access/roles';
import { lockOwnAccount } from '../../access/users';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { openInvitations, type Invitation } from '../invitations/invitations';
import { memberJoined } from './domain-events';
import { leadOf, lockTeam, lockTeamOf } from './members';
import { announceTeam, tellMembers } from './news';

const SEAT_BY_KIND = { team_agent: 'agent', team_assistant: 'assistant' } as const;
type TeamKind = keyof typeof SEAT_BY_KIND;

export const TEAM_INVITATIONS = valuesOf(SEAT_BY_KIND);

export async function unusedInvitations(
  context: Context,
  teamId: string,
): Promise<Roster['invitations']> {
  const open = await openInvitations(context, teamId);
  return open.map(({ kind, ...rest }) => ({ ...rest, seat: SEAT_BY_KIND[kind as TeamKind] }));
}

export async function describeInvitation(
  { db }: Context,
  { kind, subjectId: teamId }: Invitation<TeamKind>,
): Promise<TeamInvitation> {
  const names = await db
    .selectFrom('teams')
    .innerJoin('teamMembers', 'teamMembers.teamId', 'teams.id')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['name as teamName', 'displayName as leadName'])
    .where((eb) => eb.and({ teamId, seat: 'lead', leftAt: null }))
    .executeTakeFirst();
  return { ...(names ?? refuseField('code', UNKNOWN_INVITATION)), seat: SEAT_BY_KIND[kind] };
}

async function takeSeat(context: Context & SignedIn, teamId: string, seat: Seat): Promise<OwnTeam> {
  const userId = context.caller.id;
  await context.db
    .insertInto('teamMembers')
    .values({ teamId, userId, seat, joinedAt: context.now })
    .execute();
  await emit(context, memberJoined, { teamId, userId });
  const team = await lockTeam(context, teamId);
  await announceTeam(context, team);
  return { ...team, seat };
}

export async function startTeam(
  context: Context & SignedIn & { input: Input<typeof teamsApi.start> },
): Promise<OwnTeam> {
  const { db, now, caller, input } = context;
  await lockOwnAccount(context);
  const present = await lockTeamOf(context, caller.id);
  if (present) {
    const isRetry = present.name === input.name && leadOf(present)?.id === caller.id;
    return isRetry ? { ...present, seat: 'lead' } : refuse(ALREADY_IN_A_TEAM);
  }
  const team = await db
    .insertInto('teams')
    .values({ ...input, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return takeSeat(context, team.id, 'lead');
}

export async function joinTeam(
  context: Context & SignedIn,
  { kind, subjectId: teamId }: Invitation<TeamKind>,
): Promise<OwnTeam> {
  const { caller } = context;
  const seat = SEAT_BY_KIND[kind];
  if (seat === 'agent' && !isVerifiedAgent(caller)) refuse(VERIFICATION_REQUIRED);
  await lockOwnAccount(context);
  if (await lockTeamOf(context, caller.id)) refuse(ALREADY_IN_A_TEAM);
  const team = await lockTeam(context, teamId);
  const lead = leadOf(team) ?? refuseField('code', UNKNOWN_INVITATION);
  if (team.members.length >= MAX_TEAM_MEMBERS) refuse(TEAM_IS_FULL);
  await tellMembers(context, [lead.id], {
    title: `${caller.displayName} joined as an ${seat}`,
    body: `They now see the listings and coming events of ${team.name}.`,
    aboutUserId: caller.id,
  });
  return takeSeat(context, teamId, seat);
}
