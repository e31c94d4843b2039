import { refuse } from '@open-house/contract/core/errors';
import { NO_TEAM, teamworkApi } from '@open-house/contract/teamwork/endpoints';
import { sql } from 'kysely';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { accountDeleted } from '../accounts/domain-events';
import { agentRejected, agentRetired } from '../agents/domain-events';
import { isComing, pageOfEvents } from '../events/read-events';
import { listingLead } from '../listings/access';
import { lockListing } from '../listings/load-listing';
import { releaseTeamListings, setListingTeam } from '../listings/team-listings';
import { requireRight } from '../parties/parties';
import { teamWorker } from '../teams/access';
import { memberLeft, teamEnded } from '../teams/domain-events';
import { dropFromTeam } from '../teams/leave';
import { teamOfAgent } from '../teams/members';
import { passToLead } from './pass-to-lead';

/** A team's listings and events. It stands high, to take them over before anything is withdrawn. */
export const teamwork = defineFeature(teamworkApi, {
  access: { teamWorker, listingLead },
  handlers: {
    events: (context) =>
      pageOfEvents(context, context.caller, {
        where: sql`events.listing_id = any(array(select id from listings where team_id = ${context.teamId}))
          and ${isComing(context.now)}`,
        cursor: context.input.cursor,
        size: 10,
      }),

    markListing: (request) =>
      atomically(request, async (context) => {
        const teamId = context.input.isTeams
          ? ((await teamOfAgent(context, context.caller.id)) ?? refuse(NO_TEAM))
          : null;
        const listing = await lockListing(context, context.listing.id);
        // It may have changed hands while this request waited.
        requireRight(context, listing, 'lead');
        await setListingTeam(context, listing, teamId);
      }),
  },
  subscriptions: [
    on(accountDeleted, (context, { user }) => dropFromTeam(context, user.id)),
    on(agentRetired, (context, { agent }) => dropFromTeam(context, agent.id)),
    on(agentRejected, (context, { agent }) =>
      dropFromTeam(context, agent.id, { keepsAssistant: true }),
    ),
    on(memberLeft, passToLead),
    on(teamEnded, (context, { teamId }) => releaseTeamListings(context, teamId)),
  ],
});
