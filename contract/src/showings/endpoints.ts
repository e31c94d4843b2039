import { array, object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import {
  choice,
  CHOOSE_ONE,
  day,
  instant,
  newId,
  REQUIRED,
  text,
  wholeNumber,
  yesNo,
} from '../core/fields';
import { phone } from '../core/phone';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { linkRequest } from '../private-links/private-link';
import { showingLength } from '../showing-rules/endpoints';
import { freeTimes } from '../showing-rules/free-times';
import { MAX_SLOTS } from './request-rules';
import { SHOWING_KINDS, showingRequest } from './showing-request';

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

export const chosenSlot = object({ slot: instant.required(PICK_A_TIME) });
const slotAndLength = chosenSlot.shape({ minutes: showingLength });
const booking = slotAndLength.shape({
  /** Left out, the host attends only when no other agent does. */
  hostAttends: yesNo,
});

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
    topics: ['requests', 'clients', 'events'],
  },
  requestAsAgent: {
    method: 'POST',
    path: '/listings/:listingId/agent-showing-requests',
    summary: 'The same, for a client who is not on the app',
    access: 'visitingAgent',
    input: wish.shape({ clientName: text(80) }),
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  enter: {
    method: 'POST',
    path: '/listings/:listingId/showings',
    summary: 'Book a showing for someone who phoned, an inspection or an appraisal',
    access: 'listingPreparer',
    input: booking.concat(linkRequest.pick(['sendTo'])).shape({
      id: newId,
      kind: choice(valuesOf(SHOWING_KINDS)).required(CHOOSE_ONE),
      name: text(80).required(REQUIRED),
      brokerage: text(120),
      phone,
      /** The name is a buyer's, so no seller sees it, and they get no link and no entry code. */
      isBuyer: yesNo,
    }),
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  mine: {
    method: 'GET',
    path: '/me/showings',
    summary: "Your own and your clients' showings and requests, soonest first, or the past ones",
    access: 'verifiedAgent',
    input: pageInput.shape({ when: choice(['coming', 'past']) }),
    output: reply.page(showingRequest),
    topics: ['requests', 'events'],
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
    summary: 'Book one of the slots as a private showing, of the usual length unless you give one',
    access: 'requestAgent',
    input: booking,
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  decline: {
    method: 'POST',
    path: '/showing-requests/:requestId/decline',
    summary: 'Decline a request. Declining a move leaves the showing where it was.',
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
  freeTimes: {
    method: 'GET',
    path: '/showing-requests/:requestId/free-times',
    summary: 'The times that it could move to',
    access: 'requester',
    input: object({ from: day }),
    output: freeTimes,
    topics: ['requests', 'events'],
  },
  move: {
    method: 'POST',
    path: '/showing-requests/:requestId/move',
    summary: 'Ask for other times. A booked showing keeps its own until one is approved.',
    access: 'requester',
    input: wish.pick(['slots']),
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  sayLate: {
    method: 'POST',
    path: '/showing-requests/:requestId/late',
    summary: "Tell the home's agents and sellers that you are running late",
    access: 'requester',
    input: object({ lateMinutes: wholeNumber(1, 240).required(CHOOSE_ONE) }),
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  reportOutcome: {
    method: 'POST',
    path: '/showing-requests/:requestId/outcome',
    summary: 'Tell the sellers that the visitor has left, or that nobody came',
    access: 'requestParty',
    input: object({ outcome: choice(['left', 'no_show']).required(CHOOSE_ONE) }),
    output: showingRequest,
    topics: ['requests'],
  },
  setHostAttends: {
    method: 'PUT',
    path: '/showing-requests/:requestId/host-attends',
    summary: "Say whether the showing's host attends, which their safety timer follows",
    access: 'requestAgent',
    input: object({ hostAttends: yesNo.required(REQUIRED) }),
    output: showingRequest,
    topics: ['requests', 'events'],
  },
  setAgentAttends: {
    method: 'PUT',
    path: '/showing-requests/:requestId/agent-attends',
    summary:
      'Say whether you attend with your client. With no agent left, it needs approval again.',
    access: 'requestersAgent',
    input: object({ agentAttends: yesNo.required(REQUIRED) }),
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
