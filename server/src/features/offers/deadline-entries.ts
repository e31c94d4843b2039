import { dayOf, formatTime, type Instant } from '@open-house/contract/core/time';
import type { ListingBrief } from '@open-house/contract/listings/listing';
import { letterOf } from '@open-house/contract/offers/offer';
import { EXPIRING, OPEN, UNDECIDED } from '@open-house/contract/offers/status';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { calendarSource, MOST_FROM_A_SOURCE, type SourcedEntry } from '../calendar/sources';
import { listingBriefOf } from '../listings/brief';
import { listingsWhere } from '../parties/parties';

/** A deadline takes up no time, so it heads its day. */
export function deadlineAt(
  at: Instant,
  what: string,
  home: ListingBrief,
): Omit<SourcedEntry, 'id' | 'route'> {
  const { timeZone } = home;
  return {
    kind: 'deadline',
    title: `${what} at ${formatTime(at, timeZone)}`,
    when: dayOf(at, timeZone),
    home,
  };
}

/** When offers expire and answers are due. A team's calendar has none, since teammates see no offer. */
export const deadlineEntries = calendarSource(async ({ db }, { reader, teamId, span }) => {
  if (teamId) return [];
  const offers = await db
    .selectFrom('offers')
    .selectAll()
    .select(listingBriefOf('offers.listingId').as('home'))
    .where('status', 'in', UNDECIDED)
    .where(
      sql<boolean>`(sender_id = ${reader.id} or listing_id = ${listingsWhere(reader.id, 'follow')}
        and not exists (
          select from offers own
          where own.listing_id = offers.listing_id and own.sender_id = ${reader.id} and own.status = ${anyOf(OPEN)}
        ))`,
    )
    .orderBy('revisedAt', 'desc')
    .orderBy('place')
    .limit(MOST_FROM_A_SOURCE)
    .execute();
  return offers.flatMap(({ id, senderId, place, status, terms, dueAt, home }) => {
    const [name, route] =
      senderId === reader.id
        ? ['Your offer', `/offers/${id}`]
        : [`Offer ${letterOf(place)}`, `/listings/${home.id}/offers/${id}`];
    const entry = (key: string, at: Instant | null, what: string): SourcedEntry[] =>
      at && at >= span.start && at <= span.end
        ? [{ id: `${id}-${key}`, route, ...deadlineAt(at, what, home) }]
        : [];
    return [
      ...entry('expiry', EXPIRING.includes(status) ? terms.expiresAt : null, `${name} expires`),
      ...entry('answer', dueAt, `${name}: answer due`),
    ];
  });
});
