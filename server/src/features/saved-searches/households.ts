import { sql } from 'kysely';
import type { Context } from '../../services';

export interface Matches {
  searchId: string;
  /** The household of the search's owner. */
  memberIds: string[];
  listingIds: string[];
  /** When the weekend starts, if the news is of its open houses. */
  weekend: string | null;
}

/** Who hears of each. A household's member does not if another search has told them of those homes. */
export async function addressMatches<Digest extends Matches>(
  { db }: Context,
  digests: Digest[],
): Promise<{ userId: string; digest: Digest }[]> {
  const everyone = digests.flatMap((digest) =>
    digest.memberIds.map((userId) => ({ userId, digest })),
  );
  const shared = digests.filter(({ memberIds }) => memberIds.length > 1);
  if (shared.length === 0) return everyone;

  const { rows: fresh } = await sql<{ searchId: string; userId: string }>`
    with wanted as (
      select distinct on (listing_id, users.id) listing_id, users.id as user_id, edition, weekend, "searchId"
      from jsonb_to_recordset(${JSON.stringify(shared)})
        as digest("searchId" uuid, "memberIds" uuid[], "listingIds" uuid[], weekend timestamptz)
      join users on users.id = any("memberIds")
      join listing_editions on listing_id = any("listingIds")
      order by listing_id, users.id, weekend, cardinality("listingIds") desc, "searchId"
    ), told as (
      insert into household_matches as last (listing_id, user_id, edition, weekend)
      select listing_id, user_id, edition, weekend from wanted
      on conflict (listing_id, user_id) do update
        set edition = excluded.edition, weekend = greatest(last.weekend, excluded.weekend)
        where last.edition < excluded.edition or coalesce(last.weekend, '-infinity') < excluded.weekend
      returning listing_id, user_id
    )
    select distinct "searchId" as search_id, user_id from wanted join told using (listing_id, user_id)
  `.execute(db);
  return everyone.filter(
    ({ userId, digest }) =>
      !shared.includes(digest) ||
      fresh.some((told) => told.userId === userId && told.searchId === digest.searchId),
  );
}
