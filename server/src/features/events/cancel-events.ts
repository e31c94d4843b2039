import { anyOf, idsOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { reportChange } from './followers';

/** Check-ins made before this moment still count, whenever they arrive. */
export async function cancelEvents(context: Context, events: { id: string }[]): Promise<void> {
  const { db, now } = context;
  const anyOfThem = anyOf(idsOf(events));
  const cancelled = await db
    .updateTable('events')
    .set({ cancelledAt: now, announceAt: null, remindAt: null })
    .where('id', '=', anyOfThem)
    .where('cancelledAt', 'is', null)
    .returning('id')
    .execute();
  await reportChange(context, cancelled, 'cancelled');

  const requests = await db
    .updateTable('showingRequests')
    .set({ status: 'declined', declineReason: 'The showing was cancelled.' })
    .where('eventId', '=', anyOfThem)
    .where('status', '=', 'confirmed')
    .returning('buyerId')
    .execute();
  await announce(
    context,
    'requests',
    requests.map(({ buyerId }) => buyerId),
  );
}
