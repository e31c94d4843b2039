import { anyOf, idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { eventsCancelled } from './domain-events';
import { tellOfChange } from './followers';

/** Check-ins made before this moment still count, whenever they arrive. */
export async function cancelEvents(context: Context, events: { id: string }[]): Promise<void> {
  const { db, now } = context;

  const cancelled = await db
    .updateTable('events')
    .set({ cancelledAt: now, announceAt: null, remindAt: null })
    .where('id', '=', anyOf(idsOf(events)))
    .where('cancelledAt', 'is', null)
    .returning('id')
    .execute();
  await tellOfChange(context, cancelled, 'cancelled');

  await emit(context, eventsCancelled, { eventIds: idsOf(cancelled) });
}

export async function cancelComingFor(
  context: Context,
  listingIds: readonly string[],
  { sparesLive = false } = {},
): Promise<void> {
  const coming = await context.db
    .selectFrom('events')
    .select('id')
    .where('listingId', '=', anyOf(listingIds))
    .where(sparesLive ? 'start' : 'end', '>', context.now)
    .where('cancelledAt', 'is', null)
    .execute();
  await cancelEvents(context, coming);
}
