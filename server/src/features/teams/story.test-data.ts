import { teamsApi } from '@open-house/contract/teams/endpoints';

/** The buyers' own agent, who heard of the visit by name, joins the listing's team. */
export const morning = ({ cast, teamLead, teamId, buyersAgent }) =>
  cast.joinTeam(teamLead, teamId, buyersAgent);

export function setUp({ params, teamId }) {
  params.teamId = teamId;
}

/** They lead the listing by now, so it passes to the team's lead. */
export const ending = ({ buyersAgent }) => buyersAgent.call(teamsApi.leave);
