import { sql } from 'kysely';

/** True when running the row named `search` would find the row named `home`. */
export const isMatch = sql<boolean>`(
  home.in_search
  and (search.city is null or home.city_key = search.city_key)
  and (search.state is null or home.state = search.state)
  and (search.zip is null or home.zip = search.zip)
  and (search.min_price is null or home.price >= search.min_price)
  and (search.max_price is null or home.price <= search.max_price)
  and (search.min_beds is null or home.beds >= search.min_beds)
  and (search.min_baths is null or home.baths >= search.min_baths)
  and (search.type is null or home.type = search.type)
)`;
