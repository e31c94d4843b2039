import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import {
  choice,
  CHOOSE_ONE,
  id,
  instant,
  newId,
  REQUIRED,
  text,
  wholeNumber,
  zip,
} from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { state } from '../core/states';
import { timeSpan } from '../events/span';
import { favoritesApi } from '../favorites/endpoints';
import { tour, tourSummary } from './tour';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** Whose clocks say which day it is. Eastern unless told. */
const timeZone = text(60).test(
  'zone',
  'Send a time zone, like America/New_York.',
  (value) => !value || isTimeZone(value),
);

const start = instant.required(REQUIRED);

export const streetAddress = object({
  address: text(200).required(REQUIRED),
  city: text(80).required(REQUIRED),
  state: state.required(REQUIRED),
  zip,
});

const changing = { access: 'tourPlanner', topics: ['tours', 'requests', 'events'] } as const;
const byAgent = { ...changing, access: 'tourAgent' } as const;
const thinking = {
  method: 'PUT',
  access: 'tourViewer',
  isEssential: true,
  topics: ['tours'],
} as const;

export const toursApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/me/tours',
    summary: "Your tours and your household's, or with `buyerId` those of one client",
    access: 'consumerOrVerifiedAgent',
    input: pageInput.shape({ when: choice(['coming', 'past']), buyerId: id }),
    output: reply.page(tourSummary),
    topics: ['tours', 'households'],
  },
  get: {
    method: 'GET',
    path: '/tours/:tourId',
    summary: "A tour's itinerary, with votes and notes",
    access: 'tourViewer',
    output: tour,
    topics: ['tours', 'favorites', 'households'],
  },
  create: {
    method: 'POST',
    path: '/tours',
    summary: 'Start a draft of a tour, for a linked client or one who is not on the app',
    access: 'verifiedAgent',
    input: object({ id: newId, buyerId: id, clientName: text(100), start, timeZone }),
    output: tourSummary,
    topics: ['tours'],
  },
  planOpenHouses: {
    method: 'PUT',
    path: '/me/open-house-plan',
    summary:
      "Fit your saved homes' open houses into these hours, in place of that day's earlier plan",
    access: 'consumer',
    input: timeSpan.shape({
      stayMinutes: wholeNumber(5, 120),
      timeZone,
      /** A plan of yours to move here. */
      replacesId: id,
    }),
    output: tourSummary,
    topics: ['tours'],
  },
  addListing: {
    ...byAgent,
    method: 'PUT',
    path: '/tours/:tourId/listings/:listingId',
    summary: 'Add a home that is listed here, and plan again',
  },
  addAddress: {
    ...byAgent,
    method: 'POST',
    path: '/tours/:tourId/addresses',
    summary: 'Add any other address, whose showing you arrange yourself, and plan again',
    input: streetAddress,
    isSlow: true,
  },
  agreeTime: {
    ...byAgent,
    method: 'PUT',
    path: '/tours/:tourId/stops/:stopId/time',
    summary: 'Hold a stop that you arranged yourself to the time agreed. Null frees it again.',
    input: object({ start: instant }),
  },
  removeStop: {
    ...changing,
    method: 'DELETE',
    path: '/tours/:tourId/stops/:stopId',
    summary: 'Remove a stop, withdraw its showing, and plan again',
  },
  setOrigin: {
    ...changing,
    method: 'PUT',
    path: '/tours/:tourId/origin',
    summary: 'Say where the tour sets out from',
    input: streetAddress,
    isSlow: true,
  },
  clearOrigin: {
    ...changing,
    method: 'DELETE',
    path: '/tours/:tourId/origin',
    summary: 'Start at the first home instead',
  },
  send: {
    ...byAgent,
    method: 'POST',
    path: '/tours/:tourId/send',
    summary: 'Ask for all the showings not yet asked for, and share the tour with the client',
  },
  move: {
    ...byAgent,
    method: 'PUT',
    path: '/tours/:tourId/start',
    summary: 'Move the tour and ask to move its showings. A cancelled tour becomes a draft again.',
    input: object({ start }),
  },
  sayLate: {
    ...changing,
    method: 'POST',
    path: '/tours/:tourId/late',
    summary: 'Shift the rest of the tour, and tell those whom that concerns',
    input: object({
      lateMinutes: wholeNumber(5, 120).required(CHOOSE_ONE),
      /** The next stop's start as the caller saw it, so that a retry does not shift it twice. */
      lateFor: start,
    }),
  },
  cancel: {
    ...changing,
    method: 'POST',
    path: '/tours/:tourId/cancel',
    summary: 'Cancel the tour and withdraw its coming showings. A draft is deleted.',
  },
  react: {
    ...thinking,
    path: '/tours/:tourId/stops/:stopId/reaction',
    summary: "A vote that has no place on a shortlist: on an outside address, or an agent's own",
    input: favoritesApi.react.input,
  },
  saveNote: {
    ...thinking,
    path: '/tours/:tourId/stops/:stopId/note',
    summary: "A note that has no place on a shortlist: on an outside address, or an agent's own",
    input: favoritesApi.saveNote.input,
  },
});
