import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { CHOOSE_A_DATE, CHOOSE_ONE, day, id, newId, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { invitationInput } from '../invitations/invitation';
import { listingBrief } from '../listings/listing';
import { listingInput } from '../listings/listing-input';
import { acceptedOffer, closing, closingDates, closingTerms, purchase } from './closing';
import { dueStep, stepInput } from './step';
import { mortgage } from './mortgage';

const reading = { method: 'GET', topics: ['closings', 'listings', 'clients'] } as const;
const changing = {
  access: 'closingAgent',
  topics: ['closings', 'compliance', 'listings'],
} as const;
const keeping = { ...changing, access: 'closingPreparer' } as const;
const created = object({ id: reply.text });

export const closingsApi = defineEndpoints({
  dates: {
    method: 'GET',
    path: '/closing-dates',
    summary: 'The last days to receive and to mail the Closing Disclosure',
    access: 'anyone',
    input: object({ closing: day.required(CHOOSE_A_DATE) }),
    output: object({ receiveBy: reply.text, mailBy: reply.text }),
  },
  ofListing: {
    ...reading,
    path: '/listings/:listingId/closing',
    summary: "A listing's latest closing, if it has had one",
    access: 'listingCoordinator',
    output: object({
      listing: listingBrief,
      closing: closing.nullable(),
      mayAcceptOffer: reply.flag,
    }),
  },
  get: {
    ...reading,
    path: '/closings/:closingId',
    summary: 'One closing, with its timeline',
    access: 'closingParty',
    output: closing,
  },
  mine: {
    ...reading,
    path: '/me/closings',
    summary: 'The closings that you have a part in, the next to close first and ended ones last',
    access: 'consumerAgentOrAssistant',
    input: pageInput,
    output: reply.page(closing),
  },
  dueSteps: {
    ...reading,
    path: '/me/due-steps',
    summary: "What is overdue, or due within a week, on your listings and your clients' purchases",
    access: 'agentOrAssistant',
    input: pageInput,
    output: reply.page(dueStep),
  },
  calendar: {
    method: 'GET',
    path: '/closings/:closingId/calendar',
    summary: "A closing's dates, for a calendar",
    access: 'closingParty',
    download: 'text/calendar',
  },
  acceptOffer: {
    ...changing,
    method: 'POST',
    path: '/listings/:listingId/closings',
    summary: "Record an accepted offer, and lay out the state's usual steps",
    access: 'listingAgent',
    input: acceptedOffer,
    output: created,
  },
  startPurchase: {
    ...changing,
    method: 'POST',
    path: '/me/purchases',
    summary: "Run the closing of a client's purchase, of a home that is not listed here",
    access: 'verifiedAgent',
    input: purchase.shape({ id: newId }),
    output: created,
  },
  saveTerms: {
    ...keeping,
    method: 'PUT',
    path: '/closings/:closingId/terms',
    summary:
      "Correct the price or the buyer's name, or the address of a home that is not listed here",
    input: closingTerms.concat(listingInput.pick(['address', 'city']).partial()),
  },
  move: {
    ...keeping,
    method: 'PUT',
    path: '/closings/:closingId/dates',
    summary: 'Move the closing date, and the steps that depend on it',
    input: closingDates,
  },
  saveMortgage: {
    ...keeping,
    method: 'PUT',
    path: '/closings/:closingId/mortgage',
    summary: "Record what has happened to the buyer's loan",
    input: mortgage,
  },
  finish: {
    ...changing,
    method: 'POST',
    path: '/closings/:closingId/finish',
    summary: 'Finish the closing, and close its listing',
  },
  fallThrough: {
    ...changing,
    method: 'POST',
    path: '/closings/:closingId/fall-through',
    summary: 'End a closing that fell through, and if wanted return the listing to the market',
    input: object({ relist: yesNo.required(CHOOSE_ONE) }),
  },
  addStep: {
    ...changing,
    access: 'closingSideAgent',
    method: 'POST',
    path: '/closings/:closingId/milestones',
    summary: 'Add a step or a deposit',
    input: stepInput.shape({ id: newId }),
  },
  editStep: {
    ...changing,
    access: 'stepEditor',
    method: 'PUT',
    path: '/closings/:closingId/milestones/:milestoneId',
    summary: 'Change a step. What is left out stays as it is.',
    input: stepInput.shape({ due: day }),
  },
  tickStep: {
    ...changing,
    method: 'PUT',
    path: '/closings/:closingId/milestones/:milestoneId/done',
    summary: 'Tick or untick a step that you own or keep',
    access: 'stepOwner',
    input: object({ done: yesNo.required(CHOOSE_ONE) }),
  },
  removeStep: {
    ...changing,
    access: 'stepEditor',
    method: 'DELETE',
    path: '/closings/:closingId/milestones/:milestoneId',
    summary: 'Remove a step',
  },
  inviteBuyer: {
    method: 'POST',
    path: '/closings/:closingId/buyer-invites',
    summary: 'Make a one-time code with which one buyer joins',
    access: 'closingAgent',
    output: object({ code: reply.text, url: reply.text }),
    topics: ['closings'],
  },
  cancelInvites: {
    ...changing,
    method: 'DELETE',
    path: '/closings/:closingId/buyer-invites',
    summary: 'Cancel the unused invitations',
  },
  join: {
    ...changing,
    method: 'POST',
    path: '/me/closings',
    summary: 'Join a closing as its buyer, by name',
    access: 'consumer',
    input: invitationInput,
    output: created,
  },
  removeBuyer: {
    ...changing,
    method: 'DELETE',
    path: '/closings/:closingId/buyer',
    summary: 'Remove one buyer or their agent, or with none named all buyers',
    input: object({
      buyerId: id,
      /** The offer stands, as when the wrong account joined. Otherwise the last buyer leaves a clean slate. */
      isSameOffer: yesNo,
    }),
  },
});
