import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal, type Refusal } from '../core/errors';
import { choice, id, newId, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { STATE_NAMES } from '../core/states';
import { valuesOf } from '../core/words';
import { invitationInput, newInvitation } from '../invitations/invitation';
import { abuseReport } from '../moderation/abuse-report';
import { listing, LISTING_STATUSES, listingBrief, ownListingCard } from './listing';
import { listingInput } from './listing-input';

export const STATE_NOT_SERVED = refusal(
  422,
  'state_not_served',
  "Homes in that state can't be listed yet.",
);
export const ZIP_NEEDED = refusal(400, 'zip_needed', 'Add the ZIP code to publish this listing.');
export const NOT_LISTED_YET = refusal(400, 'not_listed_yet', 'Choose today or an earlier day.');
export const HALF_A_POSITION = refusal(
  400,
  'half_a_position',
  'Send both lat and lng, or neither.',
);
export const ALREADY_LISTED = refusal(
  409,
  'already_listed',
  'This home is already among your listings.',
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
export const NOT_YOUR_LISTING = refusal(
  409,
  'not_your_listing',
  'You only host at this home. That is for its own agent to do.',
);
export const WHOSE_IS_SETTLED = refusal(
  409,
  'whose_is_settled',
  "Whose listing this is can't be changed. Withdraw it, and add the home again.",
);
export const ASK_ITS_AGENT = refusal(
  409,
  'ask_its_agent',
  "This home's agent isn't on Open House. Call them to arrange a showing.",
);
export const NO_AGENT_TO_ANSWER = refusal(
  409,
  'no_agent_to_answer',
  "This home's agent can't take requests at the moment.",
);

export const zipIsElsewhere = (area: { zip: string; state: string }, chosen: string): Refusal =>
  refusal(
    422,
    'zip_is_elsewhere',
    `${area.zip} is in ${STATE_NAMES[area.state] ?? area.state}, not ${STATE_NAMES[chosen]}.`,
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
      /** Refuses with `already_listed` if that agent has a record of the same home. */
      unlessListed: yesNo,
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
      /** True leaves out the homes that you only host at. */
      isOwn: yesNo,
    }),
    output: reply.page(ownListingCard),
    topics: ['listings', 'events', 'visits'],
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
  reportAbuse: {
    method: 'POST',
    path: '/listings/:listingId/abuse-reports',
    summary: 'Report a published listing to the admins',
    access: 'signedInViewer',
    input: abuseReport,
  },
});
