import { sql } from 'kysely';

async function listTables(db) {
  const { rows } = await sql`
    select format('%s.%I', relnamespace::regnamespace, relname) as name,
      (
        select string_agg(quote_ident(attname), ', ') from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      ) as columns,
      exists (select from pg_trigger where tgrelid = pg_class.oid and not tgisinternal) as has_triggers
    from pg_class
    where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'graphile_worker')
  `.execute(db);
  return rows.map((row) => ({ ...row, name: sql.raw(row.name), columns: sql.raw(row.columns) }));
}

/** Foreign keys are checked at the end of a statement, so the tables need no order. */
const inOneStatement = (changes) =>
  sql`with ${sql.join(changes.map((change, at) => sql`${sql.id(`change${at}`)} as (${change})`))} select`;

/**
 * Notes every row, queued jobs included, and the clock. `restore` puts them back, far quicker than
 * they were made. `text` is all of the rows, to search.
 */
export async function takeSnapshot({ db, clock }) {
  const now = clock.now();
  const tables = await listTables(db);
  const dumps = tables.map(({ name }) => sql`(select array_agg(whole)::text from ${name} whole)`);
  const [{ contents }] = (await sql`select array[${sql.join(dumps)}] as contents`.execute(db)).rows;

  const switchTriggers = (how) =>
    tables
      .filter(({ hasTriggers }) => hasTriggers)
      .map(({ name }) => sql`alter table ${name} ${sql.raw(how)} trigger user`);
  const refill = ({ name, columns }, at) =>
    contents[at]
      ? sql`insert into ${name} (${columns}) overriding system value
          select ${columns} from unnest(${contents[at]}::${name}[])`
      : [];
  const statements = [
    ...switchTriggers('disable'),
    inOneStatement(tables.map(({ name }) => sql`delete from ${name}`)),
    inOneStatement(tables.flatMap(refill)),
    ...switchTriggers('enable'),
  ];

  async function restore() {
    clock.set(now);
    await db.transaction().execute(async (transaction) => {
      for (const statement of statements) await statement.execute(transaction);
    });
  }
  return { restore, text: contents.join() };
}
