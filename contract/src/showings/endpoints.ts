import { array, object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, instant, text, wholeNumber } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { showingRequest } from './showing-request';
import { MAX_SLOTS } from './showing-rules';

const PICK_A_TIME = 'Pick a time.';

const isBlank = (slot: unknown): boolean => slot === null || slot === '';

const wish = object({
  slots: array(instant.required(PICK_A_TIME))
    .transform((given: unknown) =>
      Array.isArray(given) ? given.filter((slot) => !isBlank(slot)) : given,
    )
    .required(PICK_A_TIME)
    .min(1, PICK_A_TIME)
    .max(MAX_SLOTS, `Pick at most ${MAX_SLOTS} times.`),
  note: text(500),
});

const chosenSlot = object({ slot: instant.required(PICK_A_TIME) });
const slotAndLength = chosenSlot.shape({ minutes: wholeNumber(5, 480) });

export const showingsApi = defineEndpoints({
  request: {
    method: 'POST',
    path: '/listings/:listingId/showing-requests',
    summary: 'Ask for a private showing at one of up to 3 times',
    access: 'shopper',
    input: wish,
    output: showingRequest,
    topics: ['requests'],
  },
  requestForClient: {
    method: 'POST',
    path: '/listings/:listingId/clients/:buyerId/showing-requests',
    summary: 'The same, for one of your clients',
    access: 'shoppersAgent',
    input: wish,
    output: showingRequest,
    topics: ['requests', 'clients'],
  },
  inbox: {
    method: 'GET',
    path: '/me/inbox/showing-requests',
    summary: 'The requests that wait for you, oldest first, or the answered ones, newest first',
    access: 'agentOrAssistant',
    input: pageInput.shape({ box: choice(['waiting', 'answered']) }),
    output: reply.page(showingRequest),
    topics: ['requests', 'events'],
  },
  get: {
    method: 'GET',
    path: '/showing-requests/:requestId',
    summary: 'One request',
    access: 'requestParty',
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  suggest: {
    method: 'POST',
    path: '/showing-requests/:requestId/suggest',
    summary: 'Offer another time, for the buyer to accept',
    access: 'requestAgent',
    input: slotAndLength,
    output: showingRequest,
    topics: ['requests'],
  },
  confirm: {
    method: 'POST',
    path: '/showing-requests/:requestId/confirm',
    summary: 'Book one of the slots as a private showing, of 30 minutes unless you say otherwise',
    access: 'requestAgent',
    input: slotAndLength,
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  decline: {
    method: 'POST',
    path: '/showing-requests/:requestId/decline',
    summary: 'Decline a request',
    access: 'requestAgent',
    input: object({ reason: text(500) }),
    output: showingRequest,
    topics: ['requests'],
  },
  accept: {
    method: 'POST',
    path: '/showing-requests/:requestId/accept',
    summary: 'Book the time that the agent suggested',
    access: 'requester',
    input: chosenSlot,
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  withdraw: {
    method: 'POST',
    path: '/showing-requests/:requestId/withdraw',
    summary: 'Withdraw a request, and cancel its showing if that has not started',
    access: 'requester',
    output: showingRequest,
    topics: ['requests', 'events'],
  },
});
