import { listingsApi } from '@open-house/contract/listings/endpoints';
import { sql } from 'kysely';
import { consumer, consumerAgentOrAssistant, agentOrAssistant } from '../../access/roles';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { agentRetired } from '../agents/domain-events';
import { listingsWhere } from '../parties/parties';
import { listingAgent, listingEditor, listingLead, ownHomesOnly, signedInViewer } from './access';
import { selectCards } from './card';
import { deleteDraft } from './delete-draft';
import { geocodeListings } from './geocode';
import { inviteToListing, joinByInvitation } from './join-by-invitation';
import { keepListedPhotos } from './keep-photos';
import { hideReportedListing, reportListing } from './moderation';
import { followSuspension, followVerification } from './rejected-agent';
import { createListing, editListing } from './save-listing';
import { withdrawListingsOf } from './status';
import { unlinkSellers } from './unlink-sellers';
import { visitCountFor } from './visit-count';

const FINDABLE_TEXT = sql`plain_name(concat(address, ', ', city, ', ', state, ' ', zip, ' ', mls_number))`;

export const listings = defineFeature(listingsApi, {
  access: {
    agentOrAssistant,
    listingLead,
    listingAgent: ownHomesOnly(listingAgent),
    listingEditor,
    signedInViewer,
    consumerAgentOrAssistant,
    consumer,
  },
  handlers: {
    create: (context) => createListing(context, context.input),
    update: (context) => editListing(context, context.listing.id, context.input),
    deleteDraft: (context) => deleteDraft(context, context.listing.id),
    reportAbuse: reportListing,

    mine(context) {
      const { status, matching, may, isOwn, cursor } = context.input;
      let own = selectCards(context)
        .select(['listedBy', 'listedAt', visitCountFor(context.caller.id).as('visits')])
        .where('listings.id', '=', listingsWhere(context.caller.id, may ?? 'view'));
      if (isOwn) own = own.where('listedBy', 'is', null);
      if (status) own = own.where('status', '=', status);
      if (matching)
        own = own.where(sql<boolean>`strpos(${FINDABLE_TEXT}, plain_name(${matching})) > 0`);
      return readPage(own, { by: 'createdAt', id: 'listings.id', direction: 'desc', cursor });
    },

    inviteSeller: (context) => inviteToListing(context, 'seller'),
    acceptInvite: (context) => joinByInvitation(context, 'seller'),
    unlinkSeller: (context) => unlinkSellers(context, context.listing.id),
  },
  jobs: [geocodeListings],
  subscriptions: [
    keepListedPhotos,
    ...followVerification,
    followSuspension,
    hideReportedListing,
    on(agentRetired, (context, { agent }) => withdrawListingsOf(context, agent.id)),
  ],
});
