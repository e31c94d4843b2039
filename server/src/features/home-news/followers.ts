// Who hears of a home. Each takes a row named `news`. For fan-out: never show or count them.
import { sql } from 'kysely';
import { householdOf } from '../households/members';
import { sellingSideOf } from '../parties/selling-side';
import { claims } from '../visits/owners';

/** True of a row named `visits`. Someone who came only afterward needs no telling. */
export const isEarlierVisit = sql<boolean>`(
  visits.listing_id = news.listing_id and visits.arrived_at < news.at
  and visits.checked_in_at > news.at - interval '1 year'
)`;

/** A query of the accounts that had the home on their shortlist, or had visited it. */
export const followerIds = sql`(
  select unnest(${householdOf(sql.ref('favorites.buyerId'))}) as id from favorites
  where favorites.listing_id = news.listing_id and favorites.created_at < news.at
    and favorites.buyer_id is not null
  union select claim.buyer_id from visits join ${claims} claim on claim.visit_id = visits.id
  where ${isEarlierVisit}
  except select unnest(${sellingSideOf(sql.ref('news.listingId'))})
)`;
