// The keys that the feed has sent, for sweeps to compare with.
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import { preferIndexes } from '../../db/prefer-indexes';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import { lockFeed, type FeedRecord, type Resource } from './resource';
import type { Walk } from './tables';

const idOf = ({ resource }: Walk, key: string): string => `${resource}/${key}`;

/** Call it in a transaction. */
export async function saveRecords(
  context: Context,
  resource: Resource,
  walk: Walk,
  records: FeedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await lockFeed(context);
  // A first load outruns the tables' statistics, and each page would read all those before it.
  await preferIndexes(context.db);
  const outcomes = await resource.save(context, records, { isFirstLoad: !walk.loadedAt });
  const rows = records.map(({ key, modified }) => {
    const { liveUntil = null, problem = null } = outcomes.get(key) ?? {};
    return { id: idOf(walk, key), modified, seenInSweep: walk.sweep, liveUntil, problem };
  });
  await saveRows(context, 'feedRecords', rows, {
    key: 'id',
    changing: ['modified', 'seenInSweep', 'liveUntil', 'problem'],
  });
}

/** Gives those that we lack, or hold in another version. */
export async function markSeen(
  { db }: Context,
  walk: Walk,
  records: FeedRecord[],
): Promise<FeedRecord[]> {
  await preferIndexes(db);
  const known = await db
    .updateTable('feedRecords')
    .set({ seenInSweep: walk.sweep })
    .where('id', '=', anyOf(records.map(({ key }) => idOf(walk, key))))
    .returning(['id', 'modified'])
    .execute();
  const versions = new Map(known.map(({ id, modified }) => [id, modified]));
  return records.filter(({ key, modified }) => versions.get(idOf(walk, key)) !== modified);
}

/** The keys that still matter and that the sweep did not meet, and how many matter in all. */
export async function findMissing(
  { db, now }: Context,
  walk: Walk,
): Promise<{ missing: string[]; live: number }> {
  const prefix = idOf(walk, '');
  const { ids, live } = await db
    .selectFrom('feedRecords')
    .select([
      sql<string[] | null>`array_agg(id) filter (where seen_in_sweep < ${walk.sweep})`.as('ids'),
      db.fn.countAll<number>().as('live'),
    ])
    .where('id', '^@', prefix)
    .where('liveUntil', '>', now)
    .executeTakeFirstOrThrow();
  return { missing: (ids ?? []).map((id) => id.slice(prefix.length)), live };
}

/** The next sweep finds them changed, and so reads them again. */
export async function forgetVersions({ db }: Context, which: RawBuilder<boolean>): Promise<void> {
  await db.updateTable('feedRecords').set({ modified: '' }).where(which).execute();
}
