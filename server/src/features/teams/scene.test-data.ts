import { teamsApi } from '@open-house/contract/teams/endpoints';

export async function scene({ teamId, teamLead, teamAgent }) {
  await teamLead.call(teamsApi.invite, { teamId, seat: 'agent' });
  const { invitations } = await teamLead.call(teamsApi.roster, { teamId });
  return { params: { userId: teamAgent.id, invitationId: invitations[0].id } };
}
