import { refuse } from '@open-house/contract/core/errors';
import { HAND_OVER_FIRST } from '@open-house/contract/teams/endpoints';
import type { Member } from '@open-house/contract/teams/team';
import { anyOf, idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import { memberLeft, teamEnded } from './domain-events';
import { leadOf, lockTeamOf, type Team } from './members';
import { announceTeam, tellMembers } from './news';
import { changeSeat } from './promote';

async function unseat(context: Context, team: Team, userIds: string[]): Promise<void> {
  await context.db
    .updateTable('teamMembers')
    .set({ leftAt: context.now })
    .where((eb) => eb.and({ teamId: team.id, leftAt: null }))
    .where('userId', '=', anyOf(userIds))
    .execute();
  await announceTeam(context, team);
}

async function endTeam(context: Context, team: Team): Promise<void> {
  const everyone = idsOf(team.members);
  await unseat(context, team, everyone);
  await emit(context, teamEnded, { teamId: team.id });
  await cancelInvitations(context, { subjectId: team.id });
  await tellMembers(context, everyone, {
    title: `${team.name} has ended`,
    body: 'It has no agent left to lead it.',
  });
}

/** Who leads once this person has gone: the lead, else the longest-serving agent, verified if any is. */
function leadAfter(team: Team, gone: Member): Member | undefined {
  if (gone.seat !== 'lead') return leadOf(team);
  const agents = team.members.filter(({ seat }) => seat === 'agent');
  return agents.find(({ isVerified }) => isVerified) ?? agents[0];
}

async function depart(context: Context, team: Team, member: Member): Promise<void> {
  const lead = leadAfter(team, member);
  if (!lead) return endTeam(context, team);
  await unseat(context, team, [member.id]);
  const rest = { ...team, members: team.members.filter((other) => other !== member) };
  if (member.seat === 'lead') await changeSeat(context, rest, lead, 'lead');
  await emit(context, memberLeft, { teamId: team.id, userId: member.id, leadId: lead.id });

  const heldAny = member.seat !== 'assistant';
  await tellMembers(context, [member.id], {
    title: `You are no longer in ${team.name}`,
    body: heldAny
      ? 'Your own listings, clients and contacts stay with you.'
      : "You no longer see the team's listings.",
  });
  // It names nobody, so that it outlasts a deleted account.
  await tellMembers(context, [lead.id], {
    title: `An ${heldAny ? 'agent' : 'assistant'} has left ${team.name}`,
    body: heldAny
      ? "Any of the team's listings, coming events and leads that they held are now yours."
      : "They no longer see the team's listings.",
  });
}

/** By their own choice or the lead's. Done twice, it does nothing more. */
export async function leaveTeam(
  context: Context,
  team: Team | null,
  userId: string,
): Promise<void> {
  const member = team?.members.find(({ id }) => id === userId);
  if (!team || !member) return;
  if (member.seat === 'lead' && team.members.length > 1) refuse(HAND_OVER_FIRST);
  await depart(context, team, member);
}

/** For a deletion, a rejection or a new role, which nothing may hold up. */
export async function dropFromTeam(
  context: Context,
  userId: string,
  { keepsAssistant = false } = {},
): Promise<void> {
  const team = await lockTeamOf(context, userId);
  const member = team?.members.find(({ id }) => id === userId);
  if (team && member && !(keepsAssistant && member.seat === 'assistant'))
    await depart(context, team, member);
}
