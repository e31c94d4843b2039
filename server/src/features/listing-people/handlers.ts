import { onePage } from '@open-house/contract/core/reply';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import type { Right } from '@open-house/contract/parties/parts';
import { consumer, verifiedAgent } from '../../access/roles';
import type { AccessRequest } from '../../access/rule';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { becameAgent } from '../admin/domain-events';
import { agentRejected, agentRetired } from '../agents/domain-events';
import { cancelInvitations } from '../invitations/invitations';
import {
  listingAgent,
  listingLead,
  listingSide,
  ownHomesOnly,
  type ListingGrant,
} from '../listings/access';
import { inviteToListing, joinByInvitation } from '../listings/join-by-invitation';
import { lockListing, type GuardedListing } from '../listings/load-listing';
import { requireRight, whoMay } from '../parties/parties';
import { endParts } from './end-parts';
import { handOver } from './hand-over';
import { agentsOfSeller, readPeople } from './read-people';
import { removePerson } from './remove-person';

/** Judges the right again under the listing's lock, since its people may have just changed. */
function changePeople<C extends AccessRequest & ListingGrant>(
  request: C,
  right: Right,
  change: (context: C, listing: GuardedListing) => Promise<void>,
): Promise<void> {
  return atomically(request, async (context) => {
    const listing = await lockListing(context, context.listing.id);
    requireRight(context, listing, right);
    await change(context, listing);
  });
}

/** It stands just under `teamwork`: a departing agent's team inherits first, then their co-agents. */
export const listingPeople = defineFeature(listingPeopleApi, {
  access: {
    consumer,
    verifiedAgent,
    listingAgent: ownHomesOnly(listingAgent),
    listingLead,
    listingSide,
  },
  handlers: {
    list: readPeople,
    sellersAgents: async (context) => onePage(await agentsOfSeller(context, context.caller.id)),

    inviteCoAgent: (context) => inviteToListing(context, 'co_agent'),
    joinAsCoAgent: (context) => joinByInvitation(context, 'co_agent'),
    cancelInvitation: (request) =>
      atomically(request, async (context) => {
        const { listing, params } = context;
        await cancelInvitations(context, { subjectId: listing.id, id: params.invitationId });
        await announce(context, 'listings', whoMay(listing, 'manage'), listing.id);
      }),

    remove: (request) =>
      changePeople(request, 'lead', (context, listing) =>
        removePerson(context, listing, context.params.userId),
      ),
    leave: (request) =>
      changePeople(request, 'follow', (context, listing) =>
        removePerson(context, listing, context.caller.id),
      ),
    handOver: (request) =>
      changePeople(request, 'lead', (context, listing) =>
        handOver(context, listing, context.input.agentId),
      ),
  },
  subscriptions: [
    on(agentRetired, (context, { agent }) => endParts(context, agent.id, 'manage')),
    on(agentRejected, (context, { agent }) => endParts(context, agent.id, 'manage')),
    // An agent has no seller's tabs, so reports would go on being sent where nobody can open them.
    on(becameAgent, (context, { user }) => endParts(context, user.id, 'sell')),
  ],
});
