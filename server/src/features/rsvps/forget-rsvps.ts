import { eventStatusAt } from '@open-house/contract/events/event';
import { anyOf, idsOf } from '../../db/any-of';
import { announceEach } from '../../live/announce';
import type { Context } from '../../services';
import { selectGuardedEvents } from '../events/access';
import { whoMay } from '../parties/parties';

/** For a deleted account: a past event keeps its turnout, and a coming one has a place again. */
export async function forgetRsvps(context: Context, buyerId: string): Promise<void> {
  const { db, now } = context;
  const answered = db
    .selectFrom('rsvps')
    .select('eventId')
    .where((eb) => eb.and({ buyerId, cancelled: false }));
  const events = await selectGuardedEvents(context).where('events.id', 'in', answered).execute();
  const past = events.filter((event) => eventStatusAt(event, now) === 'ended');
  await db
    .updateTable('rsvps')
    .set({ buyerId: null })
    .where('buyerId', '=', buyerId)
    .where('eventId', '=', anyOf(idsOf(past)))
    .execute();
  const hints = events
    .filter((event) => !past.includes(event))
    .map((event) => ({
      listingId: event.listingId,
      audience: [event.hostId, ...whoMay(event, 'view')],
    }));
  await announceEach(context, 'events', hints);
}
