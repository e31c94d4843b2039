import { sql } from 'kysely';
import type { Context } from '../../services';

const MOST_SUGGESTIONS = 6;

interface City {
  city: string;
  state: string;
}

/** Steps through the index from one city to the next, so a city's size costs nothing. */
export async function suggestCities({ db }: Context, startingWith: string): Promise<City[]> {
  const prefix = sql`city_key(${startingWith})`;
  const fits = sql`in_search and city_key < ${prefix} || '~'`;
  const { rows } = await sql<City>`
    with recursive cities as (
      (select city_key, state, city from listings
       where ${fits} and city_key >= ${prefix} and ${prefix} <> ''
       order by city_key, state limit 1)
      union all
      select next.* from cities, lateral (
        select city_key, state, city from listings
        where ${fits} and (city_key, state) >= (cities.city_key, cities.state || 'A')
        order by city_key, state limit 1
      ) next
    )
    select city, state from cities limit ${sql.lit(MOST_SUGGESTIONS)}
  `.execute(db);
  return rows;
}
