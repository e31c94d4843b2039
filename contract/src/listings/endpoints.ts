import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { choice, id, newId, text } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { invitationInput, newInvitation } from '../invitations/invitation';
import { listing, LISTING_STATUSES, listingBrief, listingCard } from './listing';
import { listingInput } from './listing-input';
export const STATE_NOT_SERVED = refusal(
  422,
  'state_not_served',
  "Homes in that state can't be listed yet.",
);
export const ZIP_NEEDED = refusal(400, 'zip_needed', 'Add the ZIP code to publish this listing.');
export const HALF_A_POSITION = refusal(
  400,
  'half_a_position',
  'Send both lat and lng, or neither.',
);
export const MLS_NUMBER_TAKEN = refusal(
  409,
  'mls_number_taken',
  'Another of your listings has that MLS number.',
);
export const ALREADY_PUBLISHED = refusal(
  409,
  'already_published',
  "A published home can't go back to draft. Withdraw it instead.",
);
export const DRAFTS_ONLY = refusal(
  403,
  'drafts_only',
  "Save it as a draft. Only the listing's own agent can publish it.",
);
export const NOT_DELETABLE = refusal(
  409,
  'not_deletable',
  'Only a draft with no events, requests or records can be deleted. Withdraw this listing instead.',
);

export const listingsApi = defineEndpoints({
  create: {
    method: 'POST',
    path: '/listings',
    summary: 'List a home, or prepare a draft for an agent of your team',
    access: 'agentOrAssistant',
    input: listingInput.shape({
      id: newId,
      /** Left out, it is the caller's, or for an assistant the team lead's. */
      agentId: id,
    }),
    output: listing,
    topics: ['listings'],
  },
  update: {
    method: 'PATCH',
    path: '/listings/:listingId',
    summary: 'Change a listing or its status. A field left out stays; null clears it.',
    access: 'listingEditor',
    input: listingInput.partial(),
    output: listing,
    topics: ['listings', 'events', 'requests', 'compliance'],
  },
  deleteDraft: {
    method: 'DELETE',
    path: '/listings/:listingId',
    summary: 'Delete a draft that nothing has happened to',
    access: 'listingEditor',
    topics: ['listings'],
  },
  mine: {
    method: 'GET',
    path: '/me/listings',
    summary: "The listings that you take part in, your team's too, newest first",
    access: 'consumerAgentOrAssistant',
    input: pageInput.shape({
      status: choice(valuesOf(LISTING_STATUSES)),
      /** Part of the address, city, ZIP or MLS number. */
      matching: text(200),
      /** Only those on which you have this right. */
      may: choice(['prepare', 'host', 'manage']),
    }),
    output: reply.page(listingCard),
    topics: ['listings', 'events'],
  },
  inviteSeller: {
    method: 'POST',
    path: '/listings/:listingId/seller-invites',
    summary: 'Make a one-time code that links one seller',
    access: 'listingAgent',
    output: newInvitation,
    topics: ['listings'],
  },
  acceptInvite: {
    method: 'POST',
    path: '/me/seller-links',
    summary: "Become a listing's seller",
    access: 'consumer',
    input: invitationInput,
    output: object({ listing: listingBrief }),
    topics: ['listings'],
  },
  unlinkSeller: {
    method: 'DELETE',
    path: '/listings/:listingId/seller',
    summary: "End every seller's link to a listing",
    access: 'listingLead',
    topics: ['listings'],
  },
});
