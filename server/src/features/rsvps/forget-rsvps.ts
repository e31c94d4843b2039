// An agent hears when a client deletes their account. A count that fell just then would tell one on
// the selling side that it was this client who had RSVP'd.
import { randomInt } from 'node:crypto';
import { HOUR, later, millisecondsBetween, type Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { lockRow } from '../../db/locks';
import { enqueue, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { announceEvents, loadFollowed } from '../events/followers';

const LONGEST_HOLD = 6 * HOUR;

/** Places that deleted accounts hold in coming events that are full. */
function selectPlacesInTheWay({ db, now }: Context) {
  const taken = sql<number>`(select count(*) from rsvps where event_id = events.id and not cancelled)`;
  return db
    .selectFrom('events')
    .innerJoin('rsvps', 'rsvps.eventId', 'events.id')
    .select(['rsvps.id', 'eventId', 'start', 'end'])
    .where((eb) =>
      eb.and({ buyerId: null, guestEmailId: null, cancelled: false, cancelledAt: null }),
    )
    .where('end', '>', now)
    .where('capacity', '<=', taken);
}

/** A random moment that leaves someone else the time to go. */
function whenToFree({ start, end }: Span, now: Instant): Instant {
  const timeLeft = millisecondsBetween(now, start > now ? start : end);
  const longest = Math.min(LONGEST_HOLD, Math.ceil(timeLeft / 2));
  return later(now, randomInt(Math.floor(longest / 4), longest));
}

export const freePlace: Job<{ eventId: string }> = {
  name: 'free-place',
  run: (job, { eventId }) =>
    atomically(job, async (context) => {
      await lockRow(context, 'events', eventId);
      const place = await selectPlacesInTheWay(context)
        .where('eventId', '=', eventId)
        .executeTakeFirst();
      if (!place) return;
      await context.db.deleteFrom('rsvps').where('id', '=', place.id).execute();
      await announceEvents(context, await loadFollowed(context, [{ id: eventId }]));
    }),
};

export async function freePlacesLater(context: Context, listingIds: string[]): Promise<void> {
  const places = await selectPlacesInTheWay(context)
    .where('listingId', '=', anyOf(listingIds))
    .execute();
  for (const { eventId, ...span } of places)
    await enqueue(context, freePlace, { eventId }, { runAt: whenToFree(span, context.now) });
}

/** A deleted account's RSVPs stay in the counts, tied to nobody. */
export async function forgetRsvps(context: Context, buyerId: string): Promise<void> {
  const untied = await context.db
    .updateTable('rsvps')
    .set({ buyerId: null })
    .where((eb) => eb.and({ buyerId, cancelled: false }))
    .returning(sql<string>`(select listing_id from events where id = event_id)`.as('listingId'))
    .execute();
  await freePlacesLater(
    context,
    untied.map(({ listingId }) => listingId),
  );
}
