import { refuseField } from '@open-house/contract/core/errors';
import { unknownPlace } from '@open-house/contract/search/endpoints';
import { describePlace, type SearchFilters } from '@open-house/contract/search/filters';
import { sql } from 'kysely';
import { findsAny } from '../../db/finds-any';
import type { Context } from '../../services';
import { runTask } from '../../tasks/run-task';
import { readAgentRegions } from '../agents/regions';
import { loadGazetteer } from './tasks';

const MOST_SUGGESTIONS = 6;

const HAS_HOMES = findsAny(sql`
  select from listings
  where in_search and (town_key = place.key or local_keys @> array[place.key]) and state = place.state
`);

const IS_KNOWN = sql<boolean>`(place.population is not null or ${HAS_HOMES})`;

/** Each state's places are stored once, when they are first needed. */
async function ensureGazetteer(context: Context): Promise<void> {
  const { rows } = await sql<{ served: string }>`
    select served from unnest(${await readAgentRegions(context)}::text[]) served
    where not exists (select from known_places where state = served and population is not null)
  `.execute(context.db);
  if (rows.length > 0)
    await runTask(context, loadGazetteer, { states: rows.map(({ served }) => served) });
}

export async function learnPlaces({ db }: Context, listingIds: string[]): Promise<void> {
  await sql`
    insert into known_places (name, state)
    select distinct name, state from listings, unnest(array[city, neighborhood, zip]) name
    where id = any(${listingIds}) and in_search and name is not null
    order by name, state
    on conflict do nothing
  `.execute(db);
}

/** Those with homes come first, and then the largest. */
export async function suggestPlaces(
  context: Context,
  startingWith: string,
): Promise<{ city: string; state: string }[]> {
  await ensureGazetteer(context);
  const prefix = sql`(place_keys(${startingWith}))[1]`;
  return context.db
    .selectFrom('knownPlaces as place')
    .select(['name as city', 'state'])
    .where(sql<boolean>`${prefix} <> '' and key >= ${prefix} and key < ${prefix} || '~'`)
    .where(IS_KNOWN)
    .orderBy(sql`${HAS_HOMES} desc, population desc nulls last, key, state`)
    .limit(MOST_SUGGESTIONS)
    .execute();
}

async function isKnown({ db }: Context, name: string, state?: string | null): Promise<boolean> {
  const wanted = sql`(place_keys(${name}))[1]`;
  const found = await db
    .selectFrom('knownPlaces as place')
    .select('state')
    .where(sql<boolean>`key = split_part(${wanted}, ',', 1)`)
    .where(sql<boolean>`${wanted} = any(with_state(key, state))`)
    .where(IS_KNOWN)
    .execute();
  return found.some((place) => !state || place.state === state);
}

/** A search for a place that does not exist would promise alerts that never come. */
export async function requireKnownPlaces(context: Context, filters: SearchFilters): Promise<void> {
  const { state } = filters;
  for (const field of ['city', 'zip'] as const)
    for (const name of filters[field]?.split(/; */) ?? []) {
      if (await isKnown(context, name, state)) continue;
      await ensureGazetteer(context);
      if (!(await isKnown(context, name, state)))
        refuseField(field, unknownPlace(describePlace({ city: name, state })));
    }
}
