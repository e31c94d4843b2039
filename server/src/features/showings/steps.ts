import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import { overlaps, placeAndTime, type Span } from '@open-house/contract/events/span';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import {
  lastEndOf,
  NOT_A_SLOT,
  NOT_SUGGESTED,
  REQUEST_CLOSED,
  SHOWING_STARTED,
  showingSpan,
  TIME_BLOCKED,
} from '@open-house/contract/showings/showing-rules';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { cancelEvents } from '../events/cancel-events';
import { createEvent } from '../events/create-event';
import { reportChange } from '../events/followers';
import { refuseIfShowingOverlaps, type Scheduling } from '../events/schedule';
import { comingBlockedTimes } from '../proposals/blocked-times';
import { storeRsvp } from '../rsvps/store-rsvp';
import { ANSWERED, type Outcome } from './change-request';
import type { GuardedRequest } from './read-requests';

type SlotAndLength = Input<typeof showingsApi.confirm>;

function refuseUnlessOpen({ status }: GuardedRequest): void {
  if (status !== 'requested') refuse(REQUEST_CLOSED);
}

export async function refuseIfBlocked(
  context: Scheduling,
  span: Span,
  field: string,
): Promise<void> {
  const blocked = await comingBlockedTimes(context);
  if (blocked.some((time) => overlaps(time, span))) refuseField(field, TIME_BLOCKED);
}

async function refuseUnlessShowable(context: Scheduling, span: Span): Promise<void> {
  if (span.end <= context.now) refuseField('slot', ALREADY_OVER);
  await refuseIfBlocked(context, span, 'slot');
}

async function book(context: Scheduling, request: GuardedRequest, span: Span): Promise<Outcome> {
  await refuseUnlessShowable(context, span);
  // Or its own booking would count as taking the time that it was offered.
  await context.db
    .updateTable('showingRequests')
    .set(ANSWERED)
    .where('id', '=', request.id)
    .execute();
  const event = await createEvent(context, { type: 'private', ...span });
  // Before the RSVP, so that only the seller gets this notice. It names nobody.
  await reportChange(context, [event], 'scheduled');
  await storeRsvp(context, { eventId: event.id, buyerId: request.buyerId, cancelled: false });
  await announce(context, 'events', [request.buyerId]);
  return {
    changes: { status: 'confirmed', eventId: event.id },
    news: {
      type: 'showing_answered',
      title: 'Showing confirmed',
      body: placeAndTime(request.listing, span),
    },
  };
}

export function confirm(
  context: Scheduling,
  request: GuardedRequest,
  { slot, minutes }: SlotAndLength,
): Promise<Outcome> {
  refuseUnlessOpen(request);
  if (!request.slots.includes(slot)) refuseField('slot', NOT_A_SLOT);
  return book(context, request, showingSpan(slot, minutes));
}

export async function suggest(
  context: Scheduling,
  request: GuardedRequest,
  { slot, minutes }: SlotAndLength,
): Promise<Outcome> {
  refuseUnlessOpen(request);
  if (slot <= context.now) refuseField('slot', ALREADY_OVER);
  const span = showingSpan(slot, minutes);
  await refuseUnlessShowable(context, span);
  await refuseIfShowingOverlaps(context, span);
  return {
    changes: {
      suggestedStart: span.start,
      suggestedEnd: span.end,
      expiresAt: lastEndOf([slot, ...request.slots], minutes),
    },
    news: {
      type: 'showing_answered',
      title: 'The agent suggested another time',
      body: placeAndTime(request.listing, span),
    },
  };
}

/** The buyer names the time that they saw, in case the agent has since suggested another. */
export function accept(
  context: Scheduling,
  request: GuardedRequest,
  { slot }: Input<typeof showingsApi.accept>,
): Promise<Outcome> {
  refuseUnlessOpen(request);
  const { suggestion } = request;
  return suggestion?.start === slot ? book(context, request, suggestion) : refuse(NOT_SUGGESTED);
}

export function decline(
  _: Context,
  request: GuardedRequest,
  { reason }: Input<typeof showingsApi.decline>,
): Outcome {
  refuseUnlessOpen(request);
  const { address } = request.listing;
  return {
    changes: { status: 'declined', declineReason: reason },
    news: {
      type: 'showing_answered',
      title: 'Showing request declined',
      body: reason ? `${address}: ${reason}` : address,
    },
  };
}

export async function withdraw(context: Scheduling, request: GuardedRequest): Promise<Outcome> {
  const { status, eventId, showing, buyerId, buyerName, listing } = request;
  if (status === 'confirmed' && eventId && showing) {
    // Cancelling a live event would take the panic control from an agent who is in the house.
    if (showing.start <= context.now) refuse(SHOWING_STARTED);
    await storeRsvp(context, { eventId, buyerId, cancelled: true });
    await cancelEvents(context, [{ id: eventId }]);
  } else refuseUnlessOpen(request);
  return {
    changes: { status: 'withdrawn', declineReason: null },
    news: {
      type: 'showing_withdrawn',
      title: `Showing for ${buyerName} withdrawn`,
      body: showing ? placeAndTime(request.listing, showing) : listing.address,
    },
  };
}
