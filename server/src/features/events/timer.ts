import { later, type Instant } from '@open-house/contract/core/time';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import { REMINDER_LEAD } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import { sql, type RawBuilder } from 'kysely';
import { emit } from '../../domain-events';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { eventsEnded } from './domain-events';
import { announceEvents, loadFollowed, remindGuests, type FollowedEvent } from './followers';
import type { EventRow } from './tables';

type Timers = Pick<EventRow, 'announceAt' | 'remindAt'>;

const BATCH_SIZE = 500;

/** When the timer must next look at an event that has just been given these times. */
export function timersFor({ start, end }: Span, now: Instant): Timers {
  const remindAt = later(start, -REMINDER_LEAD);
  return {
    announceAt: start > now ? start : later(end, EVENT_GRACE),
    remindAt: remindAt > now ? remindAt : null,
  };
}

/** A batch of the events whose timer is due. Each is handed out once, and its timer set anew. */
async function takeDue(
  context: Context,
  timer: keyof Timers,
  next: RawBuilder<Instant | null> | null,
): Promise<FollowedEvent[]> {
  const { db, now } = context;
  const due = db
    .selectFrom('events')
    .select('id')
    .where(timer, '<=', now)
    .orderBy(timer)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  const taken = await db
    .updateTable('events')
    .set(timer, next)
    .where('id', '=', sql<string>`any(array${due})`)
    .returning('id')
    .execute();
  return loadFollowed(context, taken);
}

async function announceBatch(context: Context): Promise<number> {
  const closing = sql`"end" + ${EVENT_GRACE} * interval '1 millisecond'`;
  const events = await takeDue(
    context,
    'announceAt',
    sql`case when ${closing} > ${context.now} then ${closing} end`,
  );
  await announceEvents(context, events);
  await emit(context, eventsEnded, { events: events.filter(({ announceAt }) => !announceAt) });
  return events.length;
}

async function remindBatch(context: Context): Promise<number> {
  const events = await takeDue(context, 'remindAt', null);
  await remindGuests(
    context,
    events.filter(({ start }) => start > context.now),
  );
  return events.length;
}

/** Status follows from the clock, so this only makes a change known, and reminds those who RSVP'd. */
export const eventTimer: Job<unknown> = {
  name: 'event-timer',
  schedule: '* * * * *',
  async run(context) {
    await drain(context, announceBatch);
    await drain(context, remindBatch);
  },
};
