// What the listing's side can do with a request.
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import { isMoving, NOT_A_SLOT, REQUEST_CLOSED } from '@open-house/contract/showings/request-rules';
import { refuseIfOffMarket } from '../events/schedule';
import { expiryOf } from './approval';
import { book, requireShowable } from './book';
import { ANSWERED, defineStep, NOT_WITH_SELLERS, updateRequest } from './change-request';
import type { GuardedRequest } from './read-requests';

export function requireWaiting({ expiresAt }: GuardedRequest): void {
  if (!expiresAt) refuse(REQUEST_CLOSED);
}

export const confirm = defineStep<Input<typeof showingsApi.confirm>>(
  (context, request, { slot, minutes, hostAttends }) => {
    requireWaiting(request);
    if (!request.slots.includes(slot)) refuseField('slot', NOT_A_SLOT);
    return book(context, request, showingSpan(slot, minutes ?? request.minutes), hostAttends);
  },
);

/** It also revives a request that has expired. */
export const suggest = defineStep<Input<typeof showingsApi.suggest>>(
  async (context, request, input) => {
    const { slot } = input;
    const minutes = input.minutes ?? request.minutes;
    if (request.endedAs !== 'expired') requireWaiting(request);
    refuseIfOffMarket(context.listing);
    if (slot <= context.now) refuseField('slot', ALREADY_OVER);
    const span = showingSpan(slot, minutes);
    await requireShowable(context, request, span);
    await updateRequest(context, request, {
      ...NOT_WITH_SELLERS,
      ...(request.endedAs && { status: 'requested', endedAs: null }),
      suggestedStart: span.start,
      suggestedEnd: span.end,
      expiresAt: expiryOf(request, [slot, ...request.slots], minutes),
    });
    return 'suggested';
  },
);

export const decline = defineStep<Input<typeof showingsApi.decline>>(
  async (context, request, { reason }) => {
    requireWaiting(request);
    const status = isMoving(request) ? 'confirmed' : 'declined';
    await updateRequest(context, request, { ...ANSWERED, status, declineReason: reason });
    return isMoving(request) ? 'move_declined' : 'declined';
  },
);
