// Who answers a request: nobody, the sellers or the agent.
import { refuse, refuseField } from '@open-house/contract/core/errors';
import {
  formatMoment,
  HOUR,
  later,
  millisecondsBetween,
  type Instant,
} from '@open-house/contract/core/time';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { askingRefusal, bookingRefusal } from '@open-house/contract/showing-rules/free-times';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import { isVerifiedAgent } from '../../access/roles';
import type { Context } from '../../services';
import type { Scheduling } from '../events/schedule';
import { refuseIfNobodyAnswers } from '../listings/takes-requests';
import { whoMay } from '../parties/parties';
import { readApprovers } from '../showing-rules/approvers';
import { readHomeSchedule } from '../showing-rules/free-times';
import { book, bookedEventOf } from './book';
import { NO_SUGGESTION, NOT_WITH_SELLERS, updateRequest, type Changes } from './change-request';
import type { ShowingChange } from './domain-events';
import type { GuardedRequest } from './read-requests';

const SELLERS_PATIENCE = 4 * HOUR;

/** When the last of these times ends. A move lapses sooner, if the booked time comes first. */
export function expiryOf(
  request: GuardedRequest,
  slots: Instant[],
  minutes = request.minutes,
): Instant {
  const { end } = showingSpan(
    slots.reduce((a, b) => (a > b ? a : b)),
    minutes,
  );
  const booked = bookedEventOf(request);
  return booked && booked.start < end ? booked.start : end;
}

/** Leaves out a seller whose account is going. */
export async function haveSellersToAsk(
  context: Context,
  request: GuardedRequest,
  leaverId?: string,
): Promise<boolean> {
  if (request.approval !== 'sellers') return false;
  if (whoMay(request, 'sell').some((sellerId) => sellerId !== leaverId)) return true;
  return (await readApprovers(context, [request.listingId])).length > 0;
}

/** The sellers get at most half of the time that is left, and a reminder halfway through theirs. */
export async function sellersTurn(
  context: Context,
  request: GuardedRequest,
  slots: Instant[],
): Promise<Changes> {
  if (!(await haveSellersToAsk(context, request))) return NOT_WITH_SELLERS;
  const { now } = context;
  const halves = slots.map((slot) => millisecondsBetween(now, slot) / 2).filter((half) => half > 0);
  const patience = Math.min(SELLERS_PATIENCE, ...halves);
  return { remindAt: later(now, patience / 2), sellersUntil: later(now, patience) };
}

export async function waitingFor(
  context: Context,
  request: GuardedRequest,
  slots: Instant[],
): Promise<Changes> {
  return {
    ...NO_SUGGESTION,
    ...(await sellersTurn(context, request, slots)),
    slots: JSON.stringify(slots),
    expiresAt: expiryOf(request, slots),
    declineReason: null,
  };
}

async function requirePickable(
  context: Scheduling,
  request: GuardedRequest,
  slots: Instant[],
): Promise<void> {
  const { caller, listing, now } = context;
  if (!isOnMarket(listing.status)) refuse(OFF_THE_MARKET);
  refuseIfNobodyAnswers(listing);
  const booked = bookedEventOf(request);
  const home = await readHomeSchedule(context, listing, { exceptEventId: booked?.id });
  // The sellers already expect a showing that is only put off.
  const withoutNotice = { ...home, rules: { ...home.rules, noticeHours: 0 } };
  for (const slot of slots) {
    const span = showingSpan(slot, request.minutes);
    const problem =
      askingRefusal(booked && slot >= booked.start ? withoutNotice : home, span, now) ??
      // A buyer's times are wishes, which an agent sorts out, so a taken one does not lose the rest.
      (caller?.id === request.buyerId ? null : bookingRefusal(home, span));
    if (!problem) continue;
    const message = `${formatMoment(slot, listing.timeZone)}: ${problem.message}`;
    refuseField('slots', { ...problem, message });
  }
}

/** Only a verified agent who asks for themselves is ever confirmed with no answer, at their first time. */
export async function seekApproval(
  context: Scheduling,
  request: GuardedRequest,
  slots: Instant[],
): Promise<ShowingChange> {
  const { caller = null } = context;
  await requirePickable(context, request, slots);
  await updateRequest(context, request, await waitingFor(context, request, slots));
  const [first] = slots;
  const isVouchedFor = isVerifiedAgent(caller) && caller?.id === request.agentId;
  if (first && isVouchedFor && request.approval === 'none')
    return book(context, request, showingSpan(first, request.minutes));
  return request.status === 'confirmed' ? 'move_requested' : 'requested';
}
