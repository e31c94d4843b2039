import { randomUUID } from 'node:crypto';
import { refuseField } from '@open-house/contract/core/errors';
import { CHECK_IN_CODE_LENGTH, type EventType } from '@open-house/contract/events/event';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { randomCode, randomToken } from '../../access/codes';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import { reportChange } from './followers';
import { refuseIfSaleIsOver, refuseIfShowingOverlaps, type Scheduling } from './schedule';
import type { EventRow } from './tables';
import { timersFor } from './timer';

export interface EventPlan extends Span {
  type: EventType;
  capacity?: number | null;
}

type Home = Pick<ListingRow, 'id' | 'agentId'>;
type NewEvent = EventPlan & Pick<EventRow, 'id' | 'listingId' | 'hostId'>;

// A statement takes at most 65,535 parameters.
const ROWS_PER_INSERT = 1000;

function newEvent(home: Home, { type, start, end, capacity }: EventPlan): NewEvent {
  return { id: randomUUID(), listingId: home.id, hostId: home.agentId, type, start, end, capacity };
}

/** Stores events with their door codes and timers, and tells their sellers. */
async function publish(context: Context, events: NewEvent[]): Promise<void> {
  const { db, now } = context;
  const waiting = [...events];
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
  await reportChange(context, events, 'event_scheduled');
}

/** For an import, whose caller has left out times that are past and sales that are over. */
export function createOpenHouses(
  context: Context,
  plans: (Span & { listing: Home })[],
): Promise<void> {
  return publish(
    context,
    plans.map((plan) => newEvent(plan.listing, { ...plan, type: 'open_house' })),
  );
}

/** Gives the new event's id. */
export async function createEvent(context: Scheduling, plan: EventPlan): Promise<string> {
  const { listing, now } = context;
  refuseIfSaleIsOver(listing);
  if (plan.end <= now) refuseField('end', ALREADY_OVER);
  if (plan.type === 'private') await refuseIfShowingOverlaps(context, plan);

  const event = newEvent(listing, plan);
  await publish(context, [event]);
  return event.id;
}
