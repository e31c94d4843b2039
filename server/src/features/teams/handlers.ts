import { teamsApi } from '@open-house/contract/teams/endpoints';
import { agent, verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import {
  cancelInvitations,
  invite,
  previewInvitation,
  redeemInvitation,
} from '../invitations/invitations';
import { teamLead, teamMember } from './access';
import {
  describeInvitation,
  joinTeam,
  startTeam,
  TEAM_INVITATIONS,
  unusedInvitations,
} from './join';
import { leaveTeam } from './leave';
import { asLead, lockTeamOf, membersOf } from './members';
import { announceTeam } from './news';
import { teamSeatLink } from './paused-seat';
import { promote } from './promote';

/** Who is in a team. What follows for its listings and events is in `teamwork`. */
export const teams = defineFeature(teamsApi, {
  access: { agent, verifiedAgent, teamMember, teamLead },
  handlers: {
    start: (request) => atomically(request, startTeam),

    roster: async (context) => ({
      members: await membersOf(context, context.teamId),
      invitations:
        context.caller.seat === 'lead' ? await unusedInvitations(context, context.teamId) : [],
    }),

    rename: (request) =>
      asLead(request, async (context, team) => {
        await context.db
          .updateTable('teams')
          .set(context.input)
          .where('id', '=', team.id)
          .execute();
        await announceTeam(context, team);
      }),

    invite: (request) =>
      asLead(request, (context, team) =>
        invite(context, { kind: `team_${context.input.seat}`, subjectId: team.id }),
      ),
    cancelInvitation: (context) =>
      cancelInvitations(context, { subjectId: context.teamId, id: context.params.invitationId }),
    previewInvitation: async (context) =>
      describeInvitation(context, await previewInvitation(context, TEAM_INVITATIONS)),
    join: (request) => redeemInvitation(request, TEAM_INVITATIONS, joinTeam),

    promote: (request) =>
      asLead(request, (context, team) =>
        promote(context, team, context.params.userId, context.input.seat),
      ),
    remove: (request) =>
      asLead(request, (context, team) => leaveTeam(context, team, context.params.userId)),
    leave: (request) =>
      atomically(request, async (context) => {
        const { id } = context.caller;
        await leaveTeam(context, await lockTeamOf(context, id), id);
      }),
  },
  subscriptions: teamSeatLink,
});
