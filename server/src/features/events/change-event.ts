import { refuse, refuseField } from '@open-house/contract/core/errors';
import { later } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import {
  BELOW_RSVPS,
  closedRefusal,
  mayOpenEarly,
  moveRefusal,
  NOT_STARTED,
  TOO_EARLY,
} from '@open-house/contract/events/event-rules';
import { isSameSpan, isWithin, type Span } from '@open-house/contract/events/span';
import { lockRow } from '../../db/locks';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import type { EventGrant } from './access';
import type { EventPlan } from './create-event';
import { eventMoved, showingTimeClaimed } from './domain-events';
import { announceEvents, loadFollowed, tellOfChange } from './followers';
import { readEvent } from './read-events';
import { changeSchedule, type Scheduling } from './schedule';
import type { EventRow } from './tables';
import { timersFor } from './timer';

type Revision = Omit<EventPlan, 'type'>;

/** The event as it is now. Its times and its RSVPs hold still until the transaction ends. */
export async function lockEvent(context: Context & EventGrant): Promise<Event> {
  const { event, caller } = context;
  await lockRow(context, 'events', event.id);
  return readEvent(context, event.id, caller);
}

/** Makes a change to an event that is neither over nor cancelled, and gives the result. */
export function changeEvent(
  request: Context & EventGrant,
  change: (context: Scheduling, event: Event) => Promise<void>,
): Promise<Event> {
  return changeSchedule(request, request.event.listingId, async (context) => {
    const event = await lockEvent(context);
    const closed = closedRefusal(event, context.now);
    if (closed) refuse(closed);
    await change(context, event);
    return readEvent(context, event.id, context.caller);
  });
}

async function store(
  { db }: Context,
  { id }: Pick<Event, 'id'>,
  changes: Partial<EventRow>,
): Promise<void> {
  await db.updateTable('events').set(changes).where('id', '=', id).execute();
}

/** The caller tells those involved. */
export async function retime(
  context: Scheduling,
  event: Pick<Event, 'id' | 'type' | 'start' | 'end'>,
  plan: Revision,
): Promise<void> {
  if (event.type === 'private' && !isWithin(plan, event))
    await emit(context, showingTimeClaimed, {
      listing: context.listing,
      span: plan,
      eventId: event.id,
    });
  await store(context, event, { ...plan, ...timersFor(plan, context.now) });
}

async function tellOfMove(
  context: Context,
  event: Span & { id: string },
  span: Span,
): Promise<void> {
  await tellOfChange(context, [event], 'moved', { movedFrom: event });
  await emit(context, eventMoved, { eventId: event.id, span });
}

export async function updateEvent(
  context: Scheduling,
  event: Event,
  plan: Revision,
): Promise<void> {
  const problem = moveRefusal(event, plan, context.now);
  if (problem) refuseField(problem.field, problem.reason);
  if (plan.capacity && plan.capacity < event.rsvpCount) refuseField('capacity', BELOW_RSVPS);

  if (isSameSpan(plan, event)) {
    await store(context, event, plan);
    return announceEvents(context, await loadFollowed(context, [event]));
  }
  await retime(context, event, plan);
  await tellOfMove(context, event, plan);
}

/** For a file or the feed, which has seen to `moveRefusal`. Its RSVPs and its door code stay. */
export async function moveOpenHouse(
  context: Context,
  event: Span & { id: string },
  to: Span,
): Promise<void> {
  await store(context, event, { ...to, ...timersFor(to, context.now) });
  await tellOfMove(context, event, to);
}

export async function storeHostAttends(
  context: Context,
  event: Pick<Event, 'id'>,
  hostAttends: boolean,
): Promise<void> {
  await store(context, event, { hostAttends });
  await announceEvents(context, await loadFollowed(context, [event]));
}

/** Nobody's plans change, so nobody is notified. */
export async function startEvent(context: Scheduling, event: Event): Promise<void> {
  const { now } = context;
  if (event.status === 'live') return;
  if (!mayOpenEarly(event, now)) refuse(TOO_EARLY);
  await retime(context, event, { start: now, end: event.end, hostAttends: true });
  await announceEvents(context, await loadFollowed(context, [event]));
}

/** The seller can come home, and someone who RSVP'd may still be on their way, so both are told. */
export async function endEvent(context: Scheduling, event: Event): Promise<void> {
  const { now } = context;
  if (now < event.start) refuse(NOT_STARTED);
  // The present moment belongs to the event, even when it is the first.
  const held = { start: event.start, end: later(now, 1) };
  if (held.end >= event.end) return;
  await retime(context, event, held);
  await tellOfChange(context, [event], 'endedEarly');
}
