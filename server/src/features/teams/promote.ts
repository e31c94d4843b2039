import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { HAND_OVER_FIRST, NOT_A_WORKING_AGENT } from '@open-house/contract/teams/endpoints';
import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { Team } from './members';
import { announceTeam, tellMembers } from './news';

/** A new lead's forerunner stays on as an agent. */
export async function changeSeat(
  context: Context,
  team: Team,
  member: { id: string; name: string },
  seat: 'lead' | 'agent',
): Promise<void> {
  const present = context.db
    .updateTable('teamMembers')
    .where((eb) => eb.and({ teamId: team.id, leftAt: null }));
  if (seat === 'lead') await present.set({ seat: 'agent' }).where('seat', '=', 'lead').execute();
  await present.set({ seat }).where('userId', '=', member.id).execute();
  await tellMembers(context, idsOf(team.members), {
    title: `${member.name} is now ${seat === 'lead' ? "the team's lead" : 'an agent'}`,
    body: team.name,
    aboutUserId: member.id,
  });
  await announceTeam(context, team);
}

export async function promote(
  context: Context,
  team: Team,
  userId: string,
  seat: 'lead' | 'agent',
): Promise<void> {
  const member = team.members.find(({ id }) => id === userId) ?? refuse(NOT_FOUND);
  if (member.seat === seat) return;
  if (member.seat === 'lead') refuse(HAND_OVER_FIRST);
  if (!member.isVerified) refuse(NOT_A_WORKING_AGENT);
  await changeSeat(context, team, member, seat);
}
