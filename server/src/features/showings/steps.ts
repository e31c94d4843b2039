// What whoever asked can do with their request.
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import type { showingsApi } from '@open-house/contract/showings/endpoints';
import {
  isReported,
  NOT_BEGUN,
  NOT_BOOKED,
  NOT_SUGGESTED,
  SHOWING_OVER,
} from '@open-house/contract/showings/request-rules';
import { requireWaiting } from './answers';
import { seekApproval } from './approval';
import { book, bookedEventOf, refuseIfStarted, unbook } from './book';
import { ANSWERED, defineStep, updateRequest, type Changes } from './change-request';

export const WITHDRAWN: Changes = { ...ANSWERED, status: 'withdrawn', declineReason: null };

/** They name the time that they saw, in case another has since been suggested. */
export const accept = defineStep<Input<typeof showingsApi.accept>>((context, request, { slot }) => {
  requireWaiting(request);
  const { suggestion } = request;
  return suggestion?.start === slot ? book(context, request, suggestion) : refuse(NOT_SUGGESTED);
});

/** Asking for the booked time alone takes back a move that waits. */
export const move = defineStep<Input<typeof showingsApi.move>>(async (context, request, input) => {
  const booked = bookedEventOf(request);
  if (!booked) requireWaiting(request);
  refuseIfStarted(context, request);
  const slots = [...new Set(input.slots)];
  const { expiresAt, suggestion } = request;
  if (expiresAt && !suggestion && slots.join() === request.slots.join()) return null;
  if (slots.join() !== booked?.start) return seekApproval(context, request, slots);
  await updateRequest(context, request, ANSWERED);
  return expiresAt ? 'move_declined' : null;
});

export const withdraw = defineStep(async (context, request) => {
  if (!bookedEventOf(request)) requireWaiting(request);
  await unbook(context, request, WITHDRAWN);
  return 'withdrawn';
});

/** The showing keeps its time, since a later one may need approval. */
export const sayLate = defineStep<Input<typeof showingsApi.sayLate>>(
  async (context, request, { lateMinutes }) => {
    const { end } = bookedEventOf(request) ?? refuse(NOT_BOOKED);
    if (request.outcome || end <= context.now) refuse(SHOWING_OVER);
    if (lateMinutes === request.lateMinutes) return null;
    await updateRequest(context, request, { lateMinutes });
    return 'late';
  },
);

export const reportOutcome = defineStep<Input<typeof showingsApi.reportOutcome>>(
  async (context, request, { outcome }) => {
    const { start } = bookedEventOf(request) ?? refuse(NOT_BOOKED);
    if (start > context.now) refuse(NOT_BEGUN);
    if (outcome === request.outcome) return null;
    if (isReported(request)) refuse(SHOWING_OVER);
    await updateRequest(context, request, { ...ANSWERED, outcome });
    return outcome;
  },
);
