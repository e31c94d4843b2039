import { sql } from 'kysely';

/** The names of the tables in which any column of any row holds one of these texts. */
export async function tablesHolding({ db }, marks) {
  const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const patterns = marks.map((mark) => `%${mark}%`);
  const searches = tables.map(
    ({ name }) => sql`
      select ${name}::text as name from ${sql.id(name)} as whole_row
      where whole_row::text ilike any(${patterns})`,
  );
  const { rows } = await sql.join(searches, sql` union `).execute(db);
  return rows.map(({ name }) => name);
}
