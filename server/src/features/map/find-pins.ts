import type { Pin } from '@open-house/contract/map/endpoints';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { SerializedPage } from '../../db/serialized-page';
import type { Context } from '../../services';
import { answerSearches } from '../search/answer-searches';
import { matchingHomes, shapeOf, type Shape } from '../search/matching-homes';

const MOST_CELLS_ACROSS = sql.lit(11);
/** A degree of latitude is drawn about this much longer than one of longitude. */
const STRETCH = sql.lit(1.3);

/** In degrees of longitude. It is a power of two, so that pins hold still while the map slides. */
const CELL_SIZE = sql`2 ^ ceil(ln(
  greatest(coalesce(width(asked.view), 90), height(asked.view) * ${STRETCH}, 0.001) / ${MOST_CELLS_ACROSS}
) / ln(2::float8))`;

const finderOf = answerSearches<Shape, Pin>(
  (shape, weekend) => sql`(
    select coalesce(to_json(array_agg(pin))::text, '[]') as items, null as last_cursor from (
      select concat_ws(',', min(lng), min(lat), max(lng), max(lat)) as bounds, count(*),
        replace((min(cents) * 0.01)::text, '.00', '') as "lowestPrice"
      from (select ${CELL_SIZE} as size offset 0) cell, lateral ${matchingHomes(shape, weekend)} home
      where lat is not null
      group by floor(lng / cell.size), floor(lat * ${STRETCH} / cell.size)
    ) pin
  )`,
);

/** One of these reads every home, so a crowd of them must leave the connections to everyone else. */
const wholeRegionInTurn = pLimit(1);

export function findPins(context: Context, search: SearchFilters): Promise<SerializedPage<Pin>> {
  const shape = shapeOf(search);
  const find = finderOf(shape);
  return shape.start === 'everywhere'
    ? wholeRegionInTurn(find, context, search)
    : find(context, search);
}
