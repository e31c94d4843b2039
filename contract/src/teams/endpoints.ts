import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, REQUIRED, text } from '../core/fields';
import { invitationInput, newInvitation } from '../invitations/invitation';
import { INVITED_SEATS, ownTeam, roster, teamInvitation } from './team';

export const MAX_TEAM_MEMBERS = 100;

export const ALREADY_IN_A_TEAM = refusal(
  409,
  'already_in_a_team',
  'You are in a team already. Leave it first.',
);
export const TEAM_IS_FULL = refusal(
  409,
  'team_is_full',
  `A team can have ${MAX_TEAM_MEMBERS} people. Its lead can remove one.`,
);
export const HAND_OVER_FIRST = refusal(
  409,
  'hand_over_first',
  "Make another agent the team's lead before you leave, or remove everyone else.",
);
export const NOT_A_WORKING_AGENT = refusal(
  422,
  'not_a_working_agent',
  'Choose a verified agent of your team.',
);

const naming = object({ name: text(80).required(REQUIRED) });
const leading = { access: 'teamLead', topics: ['teams', 'accounts'] } as const;
const COMING_AND_GOING = ['teams', 'accounts', 'listings', 'events', 'contacts'] as const;

export const teamsApi = defineEndpoints({
  start: {
    method: 'POST',
    path: '/teams',
    summary: 'Start a team, as its lead',
    access: 'verifiedAgent',
    input: naming,
    output: ownTeam,
    topics: ['teams', 'accounts'],
  },
  roster: {
    method: 'GET',
    path: '/teams/:teamId/members',
    summary: 'Who is in your team',
    access: 'teamMember',
    output: roster,
    topics: ['teams'],
  },
  rename: {
    ...leading,
    method: 'PATCH',
    path: '/teams/:teamId',
    summary: 'Rename the team',
    input: naming,
  },
  invite: {
    ...leading,
    method: 'POST',
    path: '/teams/:teamId/invites',
    summary: 'Make a one-time code for an agent or an assistant',
    input: object({ seat: choice(INVITED_SEATS).required(CHOOSE_ONE) }),
    output: newInvitation,
  },
  cancelInvitation: {
    ...leading,
    method: 'DELETE',
    path: '/teams/:teamId/invites/:invitationId',
    summary: 'End an unused invitation',
  },
  previewInvitation: {
    method: 'GET',
    path: '/team-invitation',
    summary: 'The team and the seat that a code is for',
    access: 'agent',
    input: invitationInput,
    output: teamInvitation,
  },
  join: {
    method: 'POST',
    path: '/me/team-links',
    summary: 'Join a team. An assistant needs no license.',
    access: 'agent',
    input: invitationInput,
    output: ownTeam,
    topics: COMING_AND_GOING,
  },
  promote: {
    ...leading,
    method: 'PUT',
    path: '/teams/:teamId/members/:userId/seat',
    summary: 'Hand the lead over, or make an assistant who is now verified an agent',
    input: object({ seat: choice(['lead', 'agent']).required(CHOOSE_ONE) }),
  },
  remove: {
    ...leading,
    method: 'DELETE',
    path: '/teams/:teamId/members/:userId',
    summary: "Remove someone. The team's listings, events and leads that they held pass to you.",
    isSlow: true,
    topics: COMING_AND_GOING,
  },
  leave: {
    method: 'DELETE',
    path: '/me/team-links',
    summary: "Leave your team. What you held of the team's passes to its lead.",
    access: 'agent',
    isSlow: true,
    topics: COMING_AND_GOING,
  },
});
