import { sql } from 'kysely';
import { calendarSource, MOST_FROM_A_SOURCE } from '../calendar/sources';
import { listingBriefOf } from '../listings/brief';
import { deadlineAt } from '../offers/deadline-entries';
import { listingsWhere } from '../parties/parties';

/** The deadlines of the homes that the reader sells, has saved or has sent an offer on. */
export const callEntries = calendarSource(async ({ db }, { reader, teamId, span }) => {
  const isSelling = sql<boolean>`listings.id = ${listingsWhere(reader.id, 'view')}`;
  const isFollowing = sql<boolean>`listings.is_public and listings.id = any(array(
    select listing_id from favorites where buyer_id = ${reader.id}
    union select listing_id from offers where sender_id = ${reader.id}
  ))`;
  const calls = await db
    .selectFrom('offerCalls')
    .innerJoin('listings', 'listings.id', 'offerCalls.listingId')
    .select(['deadline', listingBriefOf('listings.id').as('home')])
    .where(
      sql<boolean>`is_latest and news <> 'cancelled' and deadline between ${span.start} and ${span.end}`,
    )
    .where(
      teamId
        ? sql<boolean>`${isSelling} and listings.team_id = ${teamId}`
        : sql<boolean>`(${isSelling} or ${isFollowing})`,
    )
    .orderBy('deadline')
    .limit(MOST_FROM_A_SOURCE)
    .execute();
  return calls.map(({ deadline, home }) => ({
    id: `${home.id}-offer-call`,
    route: `/listings/${home.id}`,
    ...deadlineAt(deadline, 'Offers due', home),
  }));
});
