import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, id, newId, wholeNumber } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { event, EVENT_TYPES } from './event';
import { eventSpan } from './span';

const timesAndCapacity = eventSpan.shape({ capacity: wholeNumber(1, 10_000) });

export const eventsApi = defineEndpoints({
  create: {
    method: 'POST',
    path: '/listings/:listingId/events',
    summary: 'Publish an open house or a private showing',
    access: 'listingPreparer',
    input: timesAndCapacity.shape({
      id: newId,
      /** One of the listing's possible hosts. Left out, its lead agent. */
      hostId: id,
      type: choice(valuesOf(EVENT_TYPES)).required(CHOOSE_ONE),
      /** Makes a second event like the first, such as Sunday's with Saturday's. Both or neither. */
      secondDay: eventSpan.default(undefined).nullable().optional(),
    }),
    output: event,
    topics: ['events'],
  },
  get: {
    method: 'GET',
    path: '/events/:eventId',
    summary: 'One event',
    access: 'eventViewer',
    output: event,
    topics: ['events', 'listings'],
  },
  calendar: {
    method: 'GET',
    path: '/events/:eventId/calendar',
    summary: 'The event as a calendar file',
    access: 'eventViewer',
    download: 'text/calendar',
  },
  invitationLink: {
    method: 'POST',
    path: '/events/:eventId/invitation-link',
    summary:
      "The address of its invitation. A private showing's opens only for those who are sent it.",
    access: 'eventHost',
    output: object({ url: reply.text }),
  },
  ofListing: {
    method: 'GET',
    path: '/listings/:listingId/events',
    summary: "A listing's coming events, soonest first, or its past and cancelled ones",
    access: 'listingParty',
    input: pageInput.shape({ when: choice(['coming', 'past']) }),
    output: reply.page(event),
    topics: ['events', 'listings'],
  },
  hosting: {
    method: 'GET',
    path: '/me/hosted-events',
    summary: 'The events that you host, from 12 hours ago to 7 days ahead, soonest first',
    access: 'agent',
    input: pageInput,
    output: reply.page(event),
    topics: ['events', 'listings', 'accounts'],
  },
  update: {
    method: 'PUT',
    path: '/events/:eventId',
    summary: 'Move an event or change its capacity. A capacity left out stays; null lifts it.',
    access: 'eventPreparer',
    input: timesAndCapacity,
    output: event,
    topics: ['events'],
  },
  possibleHosts: {
    method: 'GET',
    path: '/listings/:listingId/hosts',
    summary: 'The verified agents of a listing and of its team, the lead agent first',
    access: 'listingPreparer',
    output: reply.page(object({ id: reply.text, name: reply.text })),
    topics: ['listings', 'teams'],
  },
  pickHost: {
    method: 'PUT',
    path: '/events/:eventId/host',
    summary: 'Have one of those agents host',
    access: 'eventPreparer',
    input: object({ hostId: id.required(CHOOSE_ONE) }),
    output: event,
    topics: ['events'],
  },
  start: {
    method: 'POST',
    path: '/events/:eventId/start',
    summary: 'Open check-in up to an hour early',
    access: 'eventHost',
    output: event,
    topics: ['events'],
  },
  end: {
    method: 'POST',
    path: '/events/:eventId/end',
    summary: 'End a live event now. Check-in stays open for the usual 30 minutes.',
    access: 'eventHost',
    output: event,
    topics: ['events'],
  },
  cancel: {
    method: 'POST',
    path: '/events/:eventId/cancel',
    summary: "Cancel an event that has not ended, and tell those who RSVP'd",
    access: 'eventPreparer',
    output: event,
    topics: ['events', 'requests'],
  },
});
