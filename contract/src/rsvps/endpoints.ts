import { defineEndpoints } from '../core/endpoint';
import { pageInput, reply } from '../core/reply';
import { event } from '../events/event';

export const rsvpsApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/rsvps',
    summary: "The live and coming events that you RSVP'd to, soonest first",
    access: 'consumer',
    input: pageInput,
    output: reply.page(event),
    topics: ['events'],
  },
  save: {
    method: 'PUT',
    path: '/events/:eventId/rsvp',
    summary: 'RSVP. Host and seller see only a count.',
    access: 'eventGuest',
    topics: ['events'],
  },
  cancel: {
    method: 'DELETE',
    path: '/events/:eventId/rsvp',
    summary: 'Cancel your RSVP',
    access: 'eventGuest',
    topics: ['events'],
  },
});
