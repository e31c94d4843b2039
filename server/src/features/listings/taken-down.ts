import { sql, type RawBuilder } from 'kysely';

/** The home that a row points to was published, and has since been hidden. */
export function isTakenDown(listingIdColumn: string): RawBuilder<boolean> {
  return sql`(
    select not (is_public or status = 'draft' or ended_as_draft)
    from listings home where home.id = ${sql.ref(listingIdColumn)}
  )`;
}
