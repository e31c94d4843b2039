// Requests follow what the listing's side does to the home, its events and its rules.
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { bookingRefusal } from '@open-house/contract/showing-rules/free-times';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { isComing } from '../events/read-events';
import { readHomeSchedule } from '../showing-rules/free-times';
import { sellersTurn } from './approval';
import { bookedFor } from './book';
import { ANSWERED, changeAll, NO_SUGGESTION } from './change-request';
import { announceRequests } from './notices';
import { findRequests } from './read-requests';

export async function declineRequestsFor(
  context: Context,
  listingIds: readonly string[],
  { message: declineReason } = OFF_THE_MARKET,
): Promise<void> {
  const isOpen = sql<boolean>`listing_id = any(${listingIds}) and status = 'requested'`;
  await changeAll(context, isOpen, { ...ANSWERED, status: 'declined', declineReason }, 'declined');
}

export async function declineMovesFor(context: Context, listingIds: string[]): Promise<void> {
  const isMoving = sql<boolean>`listing_id = any(${listingIds}) and status = 'confirmed' and expires_at is not null`;
  await changeAll(context, isMoving, ANSWERED, 'move_declined');
}

export async function cancelRequestsFor(context: Context, eventIds: string[]): Promise<void> {
  const isBooked = sql<boolean>`event_id = any(${eventIds}) and status = 'confirmed'`;
  await changeAll(
    context,
    isBooked,
    { ...ANSWERED, status: 'declined', endedAs: 'cancelled', declineReason: null },
    'cancelled',
  );
}

export async function followMove(context: Context, eventId: string, span: Span): Promise<void> {
  await changeAll(context, sql`event_id = ${eventId}`, bookedFor(span), 'rescheduled');
}

/** A request whose suggested time is blocked, or is about to be booked, waits for the agent again. */
export async function takeBackSuggestions(
  context: Context,
  listingId: string,
  ...claimed: Span[]
): Promise<void> {
  const requests = await findRequests(
    context,
    sql`request.listing_id = ${listingId} and suggested_end is not null`,
  );
  if (!requests[0]) return;
  const home = await readHomeSchedule(context, requests[0].listing);
  const lost = requests.filter(({ suggestion, showing }) => {
    const others = home.showings.filter(({ start }) => start !== showing?.start);
    return suggestion && bookingRefusal({ ...home, showings: [...others, ...claimed] }, suggestion);
  });
  await changeAll(context, sql`id = any(${idsOf(lost)})`, NO_SUGGESTION, 'returned');
}

/** What is booked stays booked, and what waits goes to whoever now answers. */
export async function followRules(
  context: Context,
  listingId: string,
  isNewApproval: boolean,
): Promise<void> {
  await takeBackSuggestions(context, listingId);
  const ahead = await findRequests(
    context,
    sql`request.listing_id = ${listingId} and (expires_at > ${context.now} or ${isComing(context.now)})`,
  );
  await announceRequests(context, ahead);
  if (!isNewApproval) return;
  for (const request of ahead.filter(({ expiresAt, suggestion }) => expiresAt && !suggestion)) {
    const turn = await sellersTurn(context, request, request.slots);
    if (!turn.sellersUntil && !request.sellersUntil) continue;
    await changeAll(
      context,
      sql`id = ${request.id}`,
      turn,
      turn.sellersUntil ? 'passed_to_sellers' : 'passed_to_agent',
    );
  }
}
