import type { Context } from '../../services';
import { pausableLink } from '../accounts/paused-links';
import { cancelInvitations } from '../invitations/invitations';
import { dropFromTeam } from './leave';
import { leadOf, lockTeamOf, teamOfAgent } from './members';

const KIND = 'team';

async function isPaused({ db }: Context, userId: string, teamId: string): Promise<boolean> {
  const link = await db
    .selectFrom('pausedLinks')
    .select('id')
    .where((eb) => eb.and({ userId, kind: KIND, subject: teamId }))
    .executeTakeFirst();
  return link !== undefined;
}

/** Leaving would cost an agent who only forgot a password their listings, so they keep the seat. */
export const teamSeatLink = pausableLink({
  kind: KIND,
  async pause(context, { id }) {
    const team = await lockTeamOf(context, id);
    if (!team || (await isPaused(context, id, team.id))) return [];
    if (leadOf(team)?.id === id) await cancelInvitations(context, { subjectId: team.id });
    const detail = "Your team. It sees your new listings, and keeps the team's if you remove this.";
    return [{ subject: team.id, title: team.name, detail }];
  },
  async remove(context, { id }, teamId) {
    if ((await lockTeamOf(context, id))?.id === teamId) await dropFromTeam(context, id);
  },
});

/** The agent's team, unless their seat waits for them to confirm it. */
export async function teamOfNewListings(context: Context, agentId: string): Promise<string | null> {
  const teamId = await teamOfAgent(context, agentId);
  return teamId && !(await isPaused(context, agentId, teamId)) ? teamId : null;
}
