import { REQUEST_TIMEOUT_MS } from '@open-house/contract/core/client';
import { refuse } from '@open-house/contract/core/errors';
import { millisecondsBetween } from '@open-house/contract/core/time';
import { eventStatusAt } from '@open-house/contract/events/event';
import {
  doorOpensAt,
  NOT_STARTED,
  VISIT_ID_TAKEN,
} from '@open-house/contract/visits/check-in-rules';
import type { GuestInput } from '@open-house/contract/visits/visit';
import { atomically, type Context } from '../../services';
import type { EventGrant } from '../events/access';
import { checkInGuests, timeOf } from './check-in';

/** The same entry again changes nothing, even once it has been removed. */
async function refuseIfIdTaken({ db, event }: Context & EventGrant, id: string): Promise<void> {
  const earlier = await db
    .selectFrom('visits')
    .select(['eventId', 'enteredByHost'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && !(earlier.eventId === event.id && earlier.enteredByHost)) refuse(VISIT_ID_TAKEN);
}

/** An entry from the host's own device. One that has waited there is never refused. */
export async function addGuest(context: Context & EventGrant, input: GuestInput): Promise<void> {
  const { event, now } = context;
  const madeAt = timeOf(input, now);
  const hasWaited = millisecondsBetween(madeAt, now) > REQUEST_TIMEOUT_MS;
  if (!hasWaited && now < doorOpensAt(event)) refuse(NOT_STARTED);
  // A paper sheet is typed in afterwards, and belongs to the event's day.
  const countsFromStart = eventStatusAt(event, madeAt) !== 'live' && event.start <= now;
  const checkedInAt = countsFromStart ? event.start : madeAt;
  const guest = { ...input, checkedInAt, enteredByHost: true };
  const [stored] = await atomically(context, (transaction) =>
    checkInGuests(transaction, [{ event, guest, arrivedAt: now }]),
  );
  if (!stored) await refuseIfIdTaken(context, input.id);
}
