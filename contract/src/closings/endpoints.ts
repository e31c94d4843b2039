import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { CHOOSE_A_DATE, CHOOSE_ONE, day, id, newId, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { invitationInput } from '../invitations/invitation';
import { listingBrief } from '../listings/listing';
import { acceptedOffer, closing, closingDates } from './closing';
import { dueStep, stepInput } from './milestone';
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
    summary: "A listing's latest sale, if it has had one",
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
    summary: 'One sale, with its timeline',
    access: 'closingParty',
    output: closing,
  },
  mine: {
    ...reading,
    path: '/me/closings',
    summary: 'The sales that you have a part in, the next to close first and ended ones last',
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
    summary: "A sale's dates, for a calendar",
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
    summary: 'Close the sale, and with it the listing',
  },
  fallThrough: {
    ...changing,
    method: 'POST',
    path: '/closings/:closingId/fall-through',
    summary: 'End a sale that will not close, and if wanted return the listing to the market',
    input: object({ relist: yesNo.required(CHOOSE_ONE) }),
  },
  addStep: {
    ...keeping,
    method: 'POST',
    path: '/closings/:closingId/milestones',
    summary: 'Add a step',
    input: stepInput.shape({ id: newId }),
  },
  editStep: {
    ...keeping,
    method: 'PUT',
    path: '/closings/:closingId/milestones/:milestoneId',
    summary: 'Rename any step, or change the date of one that the agent sets',
    input: stepInput.shape({ due: day }),
  },
  tickStep: {
    ...keeping,
    method: 'PUT',
    path: '/closings/:closingId/milestones/:milestoneId/done',
    summary: 'Tick or untick a step',
    input: object({ done: yesNo.required(CHOOSE_ONE) }),
  },
  removeStep: {
    ...keeping,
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
    summary: 'Join a sale as its buyer, by name',
    access: 'consumer',
    input: invitationInput,
    output: created,
  },
  removeBuyer: {
    ...changing,
    method: 'DELETE',
    path: '/closings/:closingId/buyer',
    summary: 'Remove one buyer, or with none named all of them',
    input: object({ buyerId: id }),
  },
});
