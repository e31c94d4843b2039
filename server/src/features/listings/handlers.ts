import { listingsApi } from '@open-house/contract/listings/endpoints';
import { sql } from 'kysely';
import { consumer, verifiedAgent } from '../../access/roles';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import { listingAgent, listingOwner, listingViewer } from './access';
import { selectCards } from './card';
import { deleteDraft } from './delete-draft';
import { geocodeListings } from './geocode';
import { readListingDetail } from './read-listing';
import { createListing, updateListing } from './save-listing';
import { acceptInvite, inviteSeller, unlinkSeller } from './seller-link';

const FINDABLE_TEXT = sql`lower(concat(address, ', ', city, ', ', state, ' ', zip, ' ', mls_number))`;

export const listings = defineFeature(listingsApi, {
  access: { verifiedAgent, listingAgent, listingViewer, listingOwner, consumer },
  handlers: {
    create: (context) => createListing(context, context.caller.id, context.input),
    update: (context) => updateListing(context, context.listing.id, context.input),
    deleteDraft: (context) => deleteDraft(context, context.listing.id),
    get: (context) => readListingDetail(context, context.listing, context.caller),

    mine(context) {
      const { status, matching, cursor } = context.input;
      let own = selectCards(context).where(context.ownerColumn, '=', context.caller.id);
      if (status) own = own.where('status', '=', status);
      if (matching) own = own.where(sql<boolean>`strpos(${FINDABLE_TEXT}, lower(${matching})) > 0`);
      return readPage(own, { by: 'createdAt', id: 'listings.id', direction: 'desc', cursor });
    },

    inviteSeller: (context) => inviteSeller(context, context.listing.id),
    acceptInvite: async (context) => ({
      listing: await acceptInvite(context, context.caller, context.input.code),
    }),
    unlinkSeller: (context) => unlinkSeller(context, context.listing),
  },
  jobs: [geocodeListings],
});
