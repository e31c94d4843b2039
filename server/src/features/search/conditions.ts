// What a search asks of a home, for the list, the map and saved searches alike.
// The home is the row named `home`, and the search is the row named `asked`.
import { sql, type RawBuilder } from 'kysely';
import { isOpenOn, type Weekend } from './weekend';

export type Condition = RawBuilder<boolean>;

export const PLACES_OF_HOME = sql`(with_state(home.town_key, home.state) || home.local_keys)`;

/** What was typed in the search box. */
const IS_AS_NAMED: Condition = sql`
  (asked.places is null or ${PLACES_OF_HOME} && asked.places)
  and (asked.zip is null or home.zip = asked.zip)
  and (asked.address_query is null or home.address_words @@ asked.address_query)`;

/**
 * Every other filter. The usual ones are ranges that hold all when they are not given, which an
 * index can test. A fact that nobody has stated counts as 0.
 */
export const hasFacts = (weekend: Weekend): Condition => sql`
  home.cents between asked.min_cents and asked.max_cents
  and home.bed_count >= coalesce(asked.min_beds, 0)
  and home.bath_count >= coalesce(asked.min_baths, 0)
  and home.type between coalesce(asked.type, '') and coalesce(asked.type, '~')
  and home.state between coalesce(asked.state, '') and coalesce(asked.state, '~')
  and (asked.view is null or point(home.lng, home.lat) <@ asked.view)
  and (asked.outline is null or point(home.lng, home.lat) <@ asked.outline)
  and (asked.min_square_feet is null or coalesce(home.square_feet, 0) >= asked.min_square_feet)
  and (asked.max_square_feet is null or coalesce(home.square_feet, 0) <= asked.max_square_feet)
  and (asked.max_monthly_fees is null or coalesce(home.monthly_fees, 0) <= asked.max_monthly_fees)
  and (asked.min_parking is null or coalesce(home.parking_spaces, 0) >= asked.min_parking)
  and (asked.max_days_listed is null
    or home.listed_at >= ${weekend.now}::timestamptz - asked.max_days_listed * interval '24 hours')
  and (asked.has_price_cut is not true or home.former_price * 100 > home.cents)
  and (asked.open_this_weekend is not true or ${isOpenOn(weekend)})`;

export const isMatch = (weekend: Weekend): Condition =>
  sql`(home.in_search and ${hasFacts(weekend)} and ${IS_AS_NAMED})`;
