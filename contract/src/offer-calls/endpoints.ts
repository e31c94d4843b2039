import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { instant, REQUIRED, text } from '../core/fields';
import { reply } from '../core/reply';
import { formatMoment } from '../core/time';

export const DEADLINES_PER_DAY = 5;
export const MAX_DEADLINE_DAYS = 90;

export const TOO_MANY_DEADLINES = refusal(
  429,
  'too_many_deadlines',
  `A home's deadline can be set or moved ${DEADLINES_PER_DAY} times in a day. Try again tomorrow.`,
);
export const DEADLINE_TOO_FAR = refusal(
  422,
  'deadline_too_far',
  `Choose a deadline within ${MAX_DEADLINE_DAYS} days.`,
);

const offerCall = object({ deadline: reply.text, instructions: reply.textOrNull });
export type OfferCall = InferType<typeof offerCall>;

export const describeCall = ({ deadline }: OfferCall, timeZone: string): string =>
  `Offers are due ${formatMoment(deadline, timeZone)}`;

const call = { path: '/listings/:listingId/offer-call', topics: ['offers', 'listings'] } as const;

export const offerCallsApi = defineEndpoints({
  get: {
    ...call,
    method: 'GET',
    summary: "A home's call for offers, until its deadline",
    access: 'listingViewer',
    output: object({ call: offerCall.nullable() }),
  },
  save: {
    ...call,
    method: 'PUT',
    summary:
      'Call for offers, or change the call. A new deadline is announced. The home keeps its status.',
    access: 'listingAgent',
    input: object({ deadline: instant.required(REQUIRED), instructions: text(1000) }),
  },
  cancel: {
    ...call,
    method: 'DELETE',
    summary: 'Lift the deadline, and say so to everyone who follows the home',
    access: 'listingAgent',
  },
});
