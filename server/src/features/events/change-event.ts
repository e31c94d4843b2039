import { refuse, refuseField } from '@open-house/contract/core/errors';
import { later } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import {
  BELOW_RSVPS,
  closedRefusal,
  moveRefusal,
  NOT_STARTED,
} from '@open-house/contract/events/event-rules';
import { isSameSpan } from '@open-house/contract/events/span';
import type { Context } from '../../services';
import type { EventGrant } from './access';
import type { EventPlan } from './create-event';
import { announceEvents, loadFollowed, reportChange } from './followers';
import { readEvent } from './read-events';
import { changeSchedule, refuseIfShowingOverlaps, type Scheduling } from './schedule';
import type { EventRow } from './tables';
import { timersFor } from './timer';

/** The event as it is now. Its times and its RSVPs hold still until the transaction ends. */
export async function lockEvent(context: Context & EventGrant): Promise<Event> {
  const { db, event, caller } = context;
  await db.selectFrom('events').select('id').where('id', '=', event.id).forNoKeyUpdate().execute();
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

async function store({ db }: Context, { id }: Event, changes: Partial<EventRow>): Promise<void> {
  await db.updateTable('events').set(changes).where('id', '=', id).execute();
}

export async function updateEvent(
  context: Scheduling,
  event: Event,
  plan: Omit<EventPlan, 'type'>,
): Promise<void> {
  const problem = moveRefusal(event, plan, context.now);
  if (problem) refuseField(problem.field, problem.reason);
  if (plan.capacity && plan.capacity < event.rsvpCount) refuseField('capacity', BELOW_RSVPS);

  if (isSameSpan(plan, event)) {
    await store(context, event, plan);
    return announceEvents(context, await loadFollowed(context, [event]));
  }
  if (event.type === 'private') await refuseIfShowingOverlaps(context, plan, event.id);
  await store(context, event, { ...plan, ...timersFor(plan, context.now) });
  await reportChange(context, [event], 'moved');
}

/** The seller can come home, and someone who RSVP'd may still be on their way, so both are told. */
export async function endEvent(context: Scheduling, event: Event): Promise<void> {
  const { now } = context;
  if (now < event.start) refuse(NOT_STARTED);
  // The present moment belongs to the event, even when it is the first.
  const held = { start: event.start, end: later(now, 1) };
  if (held.end >= event.end) return;
  await store(context, event, { ...held, ...timersFor(held, now) });
  await reportChange(context, [event], 'endedEarly');
}
