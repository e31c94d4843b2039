import { REQUEST_TIMEOUT_MS } from '@open-house/contract/core/client';
import { refuse } from '@open-house/contract/core/errors';
import { millisecondsBetween } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import { doorOpensAt, NOT_STARTED } from '@open-house/contract/visits/check-in-rules';
import type { GuestInput } from '@open-house/contract/visits/visit';
import type { Context } from '../../services';
import type { EventGrant } from '../events/access';
import { checkInGuest, timeOf } from './check-in';

/** An entry from the host's own device. One that has waited there is never refused. */
export async function addGuest(context: Context & EventGrant, input: GuestInput): Promise<void> {
  const { event, now } = context;
  const madeAt = timeOf(input, now);
  const hasWaited = millisecondsBetween(madeAt, now) > REQUEST_TIMEOUT_MS;
  if (!hasWaited && now < doorOpensAt(event)) refuse(NOT_STARTED);
  // A paper sheet is typed in afterwards, and belongs to the event's day.
  const countsFromStart = eventStatusAt(event, madeAt) !== 'live' && event.start <= now;
  const checkedInAt = countsFromStart ? event.start : madeAt;
  await checkInGuest(context, event, { ...input, checkedInAt, enteredByHost: true });
}
