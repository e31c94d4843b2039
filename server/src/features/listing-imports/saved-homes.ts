import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import { sql, type RawBuilder } from 'kysely';
import { nestedInstant } from '../../db/nested';
import type { Context } from '../../services';
import type { ListingRow } from '../listings/tables';
import { ALL_FACTS, identityOf, placeKey, type Facts, type Home } from './facts';
import type { FileHome } from './read-row';

export interface SavedHome extends Home, Pick<ListingRow, 'id' | 'mlsNumber' | 'relistedAt'> {
  hasOpenClosing: boolean;
  imported: Facts | null;
  importedOpenHouses: Instant[] | null;
  /** Cancelled ones too, so that a file does not bring them back. */
  comingOpenHouses: Span[] | null;
}

function isAmong(column: string, values: (string | undefined)[]): RawBuilder<boolean> {
  const given = values.filter(Boolean);
  return sql`lower(${sql.ref(column)}) = any(array(select lower(unnest(${given}::text[]))))`;
}

/** Loads the agent's own listings that these rows name, and gives the way to look them up. */
export async function findSavedHomes(
  { db, now }: Context,
  agentId: string,
  homes: FileHome[],
): Promise<(home: FileHome) => SavedHome[]> {
  const unnumbered = homes.filter(({ mlsNumber }) => !mlsNumber);
  const saved = await db
    .selectFrom('listings')
    .leftJoin('importedFacts', 'importedFacts.listingId', 'listings.id')
    .select([
      ...(['id', 'mlsNumber', 'relistedAt', ...ALL_FACTS] as const),
      sql<boolean>`exists (
        select from closings where closings.listing_id = listings.id and closings.status = 'open'
      )`.as('hasOpenClosing'),
      'facts as imported',
      'openHouses as importedOpenHouses',
      sql<Span[] | null>`(
        select json_agg(json_build_object('start', ${nestedInstant('start')}, 'end', ${nestedInstant('end')}))
        from events where events.listing_id = listings.id and type = 'open_house' and "end" > ${now}
      )`.as('comingOpenHouses'),
    ])
    .where('agentId', '=', agentId)
    .where('listedBy', 'is', null)
    .where((eb) =>
      eb.or([
        isAmong(
          'mlsNumber',
          homes.map(({ mlsNumber }) => mlsNumber),
        ),
        isAmong(
          'address',
          unnumbered.map(({ facts }) => facts.address),
        ),
      ]),
    )
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate('listings'))
    .execute();

  const byKey = new Map<string, SavedHome[]>();
  for (const one of saved) {
    for (const key of new Set([identityOf(one.mlsNumber, one), placeKey(one)]))
      byKey.set(key, [...(byKey.get(key) ?? []), one]);
  }
  return ({ mlsNumber, filledIn }) => byKey.get(identityOf(mlsNumber, filledIn)) ?? [];
}
