import { addDays, type Day } from '@open-house/contract/core/days';
import { refuseField } from '@open-house/contract/core/errors';
import { dayOf } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import {
  bookingRefusal,
  DAYS_OFFERED,
  freeTimesOn,
  type FreeTimes,
  type HomeSchedule,
} from '@open-house/contract/showing-rules/free-times';
import type { Context } from '../../services';
import { comingBlockedTimes } from '../proposals/blocked-times';
import { readRules } from './read-rules';

interface Home {
  id: string;
  timeZone: string;
}

/** A showing that is being moved is not in its own way. */
interface Moving {
  exceptEventId?: string | null;
}

export async function readHomeSchedule(
  context: Context,
  listing: Home,
  { exceptEventId }: Moving = {},
): Promise<HomeSchedule> {
  const showings = await context.db
    .selectFrom('events')
    .select(['id', 'start', 'end'])
    .where((eb) => eb.and({ listingId: listing.id, type: 'private', cancelledAt: null }))
    .where('end', '>', context.now)
    .orderBy('start')
    .execute();
  return {
    timeZone: listing.timeZone,
    rules: await readRules(context, listing.id),
    blocked: await comingBlockedTimes({ ...context, listing }),
    showings: showings.filter(({ id }) => id !== exceptEventId),
  };
}

export async function readFreeTimes(
  context: Context,
  listing: Home,
  { from, days = DAYS_OFFERED, ...moving }: Moving & { from?: Day | null; days?: number } = {},
): Promise<FreeTimes> {
  const first = from ?? dayOf(context.now, listing.timeZone);
  const wanted = Array.from({ length: days }, (_, step) => addDays(first, step));
  return freeTimesOn(await readHomeSchedule(context, listing, moving), wanted, context.now);
}

export async function requireBookable(
  context: Context,
  listing: Home,
  span: Span,
  { field, ...moving }: Moving & { field: string },
): Promise<void> {
  const problem = bookingRefusal(await readHomeSchedule(context, listing, moving), span);
  if (problem) refuseField(field, problem);
}
