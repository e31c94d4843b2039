import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { CHOOSE_ONE, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { event } from '../events/event';

export const NO_TEAM = refusal(409, 'no_team', 'You are not an agent of any team.');

export const teamworkApi = defineEndpoints({
  events: {
    method: 'GET',
    path: '/teams/:teamId/events',
    summary: "The coming events at the team's listings, soonest first",
    access: 'teamWorker',
    input: pageInput,
    output: reply.page(event),
    topics: ['events', 'listings'],
  },
  markListing: {
    method: 'PUT',
    path: '/listings/:listingId/team',
    summary: "Make a listing your team's, or your own again",
    access: 'listingLead',
    input: object({ isTeams: yesNo.required(CHOOSE_ONE) }),
    topics: ['listings', 'events'],
  },
});
