import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, day, id, wholeNumber } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { timeSpan } from '../events/span';
import { clash } from './clash';
import { calendarEntry } from './entry';

export const CALENDAR_OWNERS = { own: 'Mine', team: 'Team' };
export type CalendarOwner = keyof typeof CALENDAR_OWNERS;

const MAX_CALENDAR_DAYS = 62;

const whose = object({ whose: choice(valuesOf(CALENDAR_OWNERS)) });

const address = {
  path: '/me/calendar-address',
  access: 'consumerAgentOrAssistant',
  input: whose,
  output: object({ url: reply.textOrNull }),
  topics: ['private-links'],
} as const;

export const calendarApi = defineEndpoints({
  entries: {
    method: 'GET',
    path: '/me/calendar',
    summary: "Your open houses, showings, tours and deadlines, or your team's. A week unless told.",
    access: 'consumerAgentOrAssistant',
    input: whose.shape({ from: day, days: wholeNumber(1, MAX_CALENDAR_DAYS) }),
    output: object({ entries: reply.list(calendarEntry) }),
    topics: [
      'events',
      'requests',
      'tours',
      'closings',
      'offers',
      'agreements',
      'listings',
      'households',
      'teams',
    ],
  },
  clashes: {
    method: 'GET',
    path: '/listings/:listingId/clashes',
    summary: "What a time at this home would clash with, in the host's day or the seller's",
    access: 'listingPreparer',
    input: timeSpan.shape({ exceptEventId: id, hostId: id }),
    output: object({ clashes: reply.list(clash) }),
    topics: ['events', 'requests', 'tours'],
    spansListings: true,
  },
  address: {
    ...address,
    method: 'GET',
    summary: 'The private address by which another calendar subscribes, if you have made one',
  },
  replaceAddress: {
    ...address,
    method: 'POST',
    summary: 'Make a new subscription address. Any earlier one stops working.',
  },
  endAddress: {
    ...address,
    method: 'POST',
    path: '/me/calendar-address/end',
    summary: 'Turn off the subscription address',
  },
  feed: {
    method: 'GET',
    path: '/calendars/:linkToken/open-house.ics',
    summary: 'A calendar, for whoever holds its subscription address',
    access: 'calendarSubscriber',
    download: 'text/calendar',
  },
});
