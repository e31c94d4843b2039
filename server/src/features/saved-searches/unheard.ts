import { sql } from 'kysely';
import type { Context } from '../../services';
import { hasHeardOf } from '../home-news/heard';

interface Homes {
  listingIds: string[];
  count: number;
  /** The few that a notice names. */
  newest: { id: string }[];
}

/** Leaves out the homes of which each reader has heard already, for having saved or visited them. */
export async function keepUnheard<Digest extends Homes>(
  { db }: Context,
  addressed: { userId: string; digest: Digest }[],
): Promise<{ userId: string; digest: Digest }[]> {
  const readers = addressed.map(({ userId, digest: { listingIds } }) => ({ userId, listingIds }));
  const { rows: heard } = await sql<{ userId: string; listingId: string }>`
    select distinct reader."userId" as user_id, matched.id as listing_id
    from jsonb_to_recordset(${JSON.stringify(readers)}) as reader("userId" uuid, "listingIds" uuid[]),
      unnest("listingIds") as matched(id)
    where ${hasHeardOf(sql`reader."userId"`, sql.ref('matched.id'))}
  `.execute(db);
  return addressed.flatMap(({ userId, digest }) => {
    const known = new Set(heard.flatMap((row) => (row.userId === userId ? row.listingId : [])));
    const count = digest.listingIds.filter((id) => !known.has(id)).length;
    const newest = digest.newest.filter(({ id }) => !known.has(id));
    if (count === 0) return [];
    return { userId, digest: newest.length > 0 ? { ...digest, count, newest } : digest };
  });
}
