import { randomUUID } from 'node:crypto';
import { refuseField } from '@open-house/contract/core/errors';
import { CHECK_IN_CODE_LENGTH, type EventType } from '@open-house/contract/events/event';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { randomCode, randomToken } from '../../access/codes';
import { idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import { showingTimeClaimed } from './domain-events';
import { tellOfChange } from './followers';
import { refuseIfOffMarket, type Scheduling } from './schedule';
import type { EventRow } from './tables';
import { timersFor } from './timer';

export interface EventPlan extends Span {
  type: EventType;
  capacity?: number | null;
  hostAttends?: boolean;
}

type Home = Pick<ListingRow, 'id' | 'agentId'>;
type NewEvent = EventPlan & Pick<EventRow, 'id' | 'listingId' | 'hostId'>;

// A statement takes at most 65,535 parameters.
const ROWS_PER_INSERT = 1000;

function newEvent(
  home: Home,
  { type, start, end, capacity, hostAttends }: EventPlan,
  id: string = randomUUID(),
): NewEvent {
  return { id, listingId: home.id, hostId: home.agentId, type, start, end, capacity, hostAttends };
}

/** Stores events with their door codes and timers. */
async function store({ db, now }: Context, events: NewEvent[]): Promise<void> {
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
    const storedIds = new Set(idsOf(stored));
    waiting.push(...batch.filter(({ id }) => !storedIds.has(id)));
  }
}

/** For an import, which has left out times that are past and sales that are over. Sellers are told. */
export async function createOpenHouses(
  context: Context,
  plans: (Span & { listing: Home; id?: string })[],
  { isNews = true } = {},
): Promise<void> {
  if (plans.length === 0) return;
  const events = plans.map((plan) =>
    newEvent(plan.listing, { ...plan, type: 'open_house' }, plan.id),
  );
  await store(context, events);
  if (isNews) await tellOfChange(context, events, 'scheduled');
}

/** The caller tells those involved, in the words that suit how the event came about. */
export async function createEvent(
  context: Scheduling,
  plan: EventPlan,
  id?: string,
): Promise<{ id: string }> {
  const { listing, now } = context;
  refuseIfOffMarket(listing);
  if (plan.end <= now) refuseField('end', ALREADY_OVER);

  const event = newEvent(listing, plan, id);
  if (plan.type === 'private')
    await emit(context, showingTimeClaimed, { listing, span: plan, eventId: event.id });
  await store(context, [event]);
  return event;
}
