import { randomUUID } from 'node:crypto';
import { refuseField } from '@open-house/contract/core/errors';
import { CHECK_IN_CODE_LENGTH, type EventType } from '@open-house/contract/events/event';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { randomCode, randomToken } from '../../access/codes';
import type { Context } from '../../services';
import { reportChange } from './followers';
import { refuseIfSaleIsOver, refuseIfShowingOverlaps, type Scheduling } from './schedule';
import type { EventRow } from './tables';
import { timersFor } from './timer';

export interface EventPlan extends Span {
  type: EventType;
  capacity?: number | null;
}

type NewEvent = EventPlan & Pick<EventRow, 'listingId' | 'hostId'> & { id?: string };

// A statement takes at most 65,535 parameters.
const ROWS_PER_INSERT = 1000;

/** Stores events with their door codes and timers. It checks no rule and tells nobody. */
export async function insertEvents({ db, now }: Context, events: NewEvent[]): Promise<void> {
  const waiting = events.map(({ id = randomUUID(), ...event }) => ({ ...event, id }));
  while (waiting.length > 0) {
    const batch = waiting.splice(-ROWS_PER_INSERT);
    const stored = await db
      .insertInto('events')
      .values(
        batch.map((event) => ({
          ...event,
          ...timersFor(event, now),
          qrToken: randomToken(),
          checkInCode: randomCode(CHECK_IN_CODE_LENGTH),
        })),
      )
      .onConflict((conflict) => conflict.column('checkInCode').doNothing())
      .returning('id')
      .execute();
    // One whose code was taken goes round again, with another.
    const storedIds = new Set(stored.map(({ id }) => id));
    waiting.push(...batch.filter(({ id }) => !storedIds.has(id)));
  }
}

/** Gives the new event's id. The seller is told. */
export async function createEvent(context: Scheduling, plan: EventPlan): Promise<string> {
  const { listing, now } = context;
  refuseIfSaleIsOver(listing);
  if (plan.end <= now) refuseField('end', ALREADY_OVER);
  if (plan.type === 'private') await refuseIfShowingOverlaps(context, plan);

  const event = { ...plan, id: randomUUID(), listingId: listing.id, hostId: listing.agentId };
  await insertEvents(context, [event]);
  await reportChange(context, [event], 'event_scheduled');
  return event.id;
}
