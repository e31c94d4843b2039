import { sql } from 'kysely';
import { on } from '../../domain-events';
import { listingsMerged } from '../listings/domain-events';

/** Hearts, votes and notes go along, unless the buyer already has one there. */
export const moveMarksOnMerge = on(listingsMerged, async ({ db }, { fromId, intoId }) => {
  for (const table of ['favorites', 'reactions', 'privateNotes'] as const)
    await db
      .updateTable(table)
      .set({ listingId: intoId })
      .where('listingId', '=', fromId)
      .where(
        sql<boolean>`not exists (
        select from ${sql.table(table)} kept
        where kept.listing_id = ${intoId} and kept.buyer_id = ${sql.ref(`${table}.buyerId`)}
      )`,
      )
      .execute();
});
