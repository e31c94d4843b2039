import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { PROPERTY_TYPES } from '../listings/listing';

export const MAX_SAVED_SEARCHES = 50;

/** A search sends at most one digest in this many hours, unless an open house cannot wait. */
export const DIGEST_HOURS = 6;

export const TOO_MANY_SEARCHES = refusal(
  409,
  'too_many_searches',
  `You can keep ${MAX_SAVED_SEARCHES} saved searches. Delete one to save this.`,
);

export const savedSearch = object({
  id: reply.text,
  buyerId: reply.text,
  city: reply.textOrNull,
  state: reply.textOrNull,
  zip: reply.textOrNull,
  minPrice: reply.textOrNull,
  maxPrice: reply.textOrNull,
  minBeds: reply.numberOrNull,
  minBaths: reply.numberOrNull,
  type: reply.oneOf(valuesOf(PROPERTY_TYPES)).nullable(),
  address: reply.textOrNull,
  bounds: reply.textOrNull,
  area: reply.textOrNull,
  minSquareFeet: reply.numberOrNull,
  maxSquareFeet: reply.numberOrNull,
  maxMonthlyFees: reply.textOrNull,
  minParking: reply.numberOrNull,
  maxDaysListed: reply.numberOrNull,
  hasPriceCut: reply.flagOrNull,
  openThisWeekend: reply.flagOrNull,
  lastNotifiedAt: reply.textOrNull,
});
export type SavedSearch = InferType<typeof savedSearch>;
