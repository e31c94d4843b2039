import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, instant, REQUIRED, wholeNumber } from '../core/fields';
import { valuesOf } from '../core/words';
import { event, EVENT_TYPES } from './event';

export const ALREADY_OVER = refusal(422, 'already_over', 'That time has already passed.');

export const timeSpan = object({
  start: instant.required(REQUIRED),
  end: instant
    .required(REQUIRED)
    .test('order', 'End time must be after start time.', (end, { parent }) => {
      const { start } = parent as { start: unknown };
      return typeof start !== 'string' || end > start;
    }),
});

export const eventsApi = defineEndpoints({
  create: {
    method: 'POST',
    path: '/listings/:listingId/events',
    summary: 'Publish an open house or a private showing',
    access: 'listingAgent',
    input: timeSpan.shape({
      type: choice(valuesOf(EVENT_TYPES)).required(CHOOSE_ONE),
      capacity: wholeNumber(1, 10_000),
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
});
