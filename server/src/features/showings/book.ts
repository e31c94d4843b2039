import { refuse, refuseField } from '@open-house/contract/core/errors';
import { millisecondsBetween, MINUTE } from '@open-house/contract/core/time';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { SHOWING_STARTED } from '@open-house/contract/showings/request-rules';
import type { Context } from '../../services';
import { cancelEvents } from '../events/cancel-events';
import { retime } from '../events/change-event';
import { createEvent } from '../events/create-event';
import { tellOfChange } from '../events/followers';
import type { Scheduling } from '../events/schedule';
import { storeRsvp } from '../rsvps/store-rsvp';
import { requireBookable } from '../showing-rules/free-times';
import { ANSWERED, updateRequest, type Changes } from './change-request';
import { followersOf } from './notices';
import type { GuardedRequest } from './read-requests';

type BookedEvent = Span & { id: string; type: 'private' };

export function bookedEventOf({ status, eventId, showing }: GuardedRequest): BookedEvent | null {
  return status === 'confirmed' && eventId && showing
    ? { id: eventId, type: 'private', ...showing }
    : null;
}

/** Taking away a live event would take the panic control from an agent who is in the house. */
export function refuseIfStarted({ now }: Context, request: GuardedRequest): void {
  const event = bookedEventOf(request);
  if (event && event.start <= now) refuse(SHOWING_STARTED);
}

export async function requireShowable(
  context: Scheduling,
  { eventId }: GuardedRequest,
  span: Span,
): Promise<void> {
  if (span.end <= context.now) refuseField('slot', ALREADY_OVER);
  await requireBookable(context, context.listing, span, {
    field: 'slot',
    exceptEventId: eventId,
  });
}

/** For a request whose showing has just been given this time. */
export function bookedFor({ start, end }: Span): Changes {
  const minutes = Math.ceil(millisecondsBetween(start, end) / MINUTE);
  return { ...ANSWERED, minutes, lateMinutes: null, outcome: null, declineReason: null };
}

/** Makes the request's event, or moves it. The event's own notice, which names nobody, is for the sellers. */
export async function book(
  context: Scheduling,
  request: GuardedRequest,
  span: Span,
  hostAttends?: boolean | null,
): Promise<'confirmed' | 'moved'> {
  const { caller, listing } = context;
  const { buyerId, agentId } = request;
  refuseIfStarted(context, request);
  await requireShowable(context, request, span);
  // First, or its own booking would count as taking the time that it was offered.
  await updateRequest(context, request, bookedFor(span));
  const alreadyTold = [...followersOf(request), caller?.id];

  const booked = bookedEventOf(request);
  if (booked) {
    await retime(context, booked, span);
    await tellOfChange(context, [booked], 'moved', { movedFrom: booked, alreadyTold });
    return 'moved';
  }

  const hasOtherAgent = agentId ? agentId !== listing.agentId : !buyerId && request.agent !== null;
  const event = await createEvent(context, {
    type: 'private',
    ...span,
    hostAttends: hostAttends ?? !hasOtherAgent,
  });
  await updateRequest(context, request, { status: 'confirmed', eventId: event.id });
  if (buyerId) await storeRsvp(context, { eventId: event.id, buyerId, cancelled: false });
  await tellOfChange(context, [event], 'scheduled', { alreadyTold });
  return 'confirmed';
}

/** Changes the request, and then cancels its event if it has one. */
export async function unbook(
  context: Context,
  request: GuardedRequest,
  changes: Changes,
): Promise<void> {
  const { buyerId } = request;
  refuseIfStarted(context, request);
  await updateRequest(context, request, changes);
  const event = bookedEventOf(request);
  if (!event) return;
  if (buyerId) await storeRsvp(context, { eventId: event.id, buyerId, cancelled: true });
  await cancelEvents(context, [event]);
}
