import { sql } from 'kysely';
import { nameStatement } from '../src/db/driver';

async function listTables(db) {
  const columnsWhere = (condition) => sql`(
    select string_agg(quote_ident(attname), ', ') from pg_attribute
    where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '' and ${condition}
  )`;
  const { rows } = await sql`
    select format('%s.%I', relnamespace::regnamespace, relname) as name,
      ${columnsWhere(sql`true`)} as columns,
      ${columnsWhere(sql`attidentity = ''`)} as settable,
      ${columnsWhere(sql`attnum = any(primary_key.conkey)`)} as key,
      pg_class.oid in (select confrelid from pg_constraint) as is_referenced
    from pg_class
    left join pg_constraint primary_key on conrelid = pg_class.oid and contype = 'p'
    where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'graphile_worker')
  `.execute(db);
  return rows;
}

/** To disable the triggers for each restore would cost every kept plan that reads their tables. */
async function stillTriggersWhileRestoring(db) {
  const { rows } = await sql`
    select pg_get_triggerdef(oid) as definition from pg_trigger where not tgisinternal
  `.execute(db);
  const isAwake = `current_setting('snapshot.restoring', true) is distinct from 'yes'`;
  for (const { definition } of rows) {
    const [, event, condition = 'true', action] =
      /^CREATE (.+?)(?: WHEN (.+))? (EXECUTE FUNCTION .+)$/s.exec(definition);
    await sql
      .raw(`create or replace ${event} when (${isAwake} and ${condition}) ${action}`)
      .execute(db);
  }
}

/** `readRows` gives each table's rows, each as one text. */
async function openTables(db) {
  await stillTriggersWhileRestoring(db);
  const tables = await listTables(db);
  const dumps = tables.map(({ name }) => `to_json(array(select whole::text from ${name} whole))`);
  const query = sql.raw(`select to_json(array[${dumps.join()}]) as contents`).compile(db);
  nameStatement(query.sql);
  return { tables, readRows: async () => (await db.executeQuery(query)).rows[0].contents };
}

/** A table with no key can hold a row twice, so copies are counted. */
function compare(present, noted) {
  const surplus = new Map();
  for (const row of present) surplus.set(row, (surplus.get(row) ?? 0) + 1);
  for (const row of noted) surplus.set(row, (surplus.get(row) ?? 0) - 1);
  const differs = (row) => surplus.get(row) !== 0;
  return { extra: present.filter(differs), missing: noted.filter(differs) };
}

/**
 * A row that others refer to is changed in place, since deleting it would take them along. Each
 * step waits for the one before, so that a unique value is free by the time that it is wanted.
 */
function changesTo({ table, extra, missing }, at) {
  const [name, columns, settable, key] = ['name', 'columns', 'settable', 'key'].map((part) =>
    sql.raw(table[part]),
  );
  const [deleted, updated, inserted] = ['deleted', 'updated', 'inserted'].map((step) =>
    sql.id(step + at),
  );
  const after = (step) => sql`(select count(*) from ${step}) >= 0`;
  const wanted = sql`unnest(${missing}::${name}[])`;
  const isAmong = (rows) =>
    table.isReferenced ? sql`(${key}) in (select ${key} from ${rows})` : sql`false`;
  const update = sql`
    update ${name} whole set (${settable}) = (
      select ${settable} from ${wanted} where (${key}) = (select ${key} from (select whole.*) own)
    )
    where ${after(deleted)} and ${isAmong(wanted)} returning 1`;
  return sql`
    ${deleted} as (
      delete from ${name} whole where whole::text = any(${extra}) and not ${isAmong(wanted)} returning 1
    ), ${updated} as (
      ${table.isReferenced ? update : sql`table ${deleted}`}
    ), ${inserted} as (
      insert into ${name} (${columns}) overriding system value
      select ${columns} from ${wanted} where ${after(updated)} and not ${isAmong(name)}
    )`;
}

function undo(db, differences) {
  return db.transaction().execute(async (transaction) => {
    await sql`set local snapshot.restoring = yes`.execute(transaction);
    // Foreign keys are checked at the end of a statement, so the tables need no order.
    await sql`with ${sql.join(differences.map(changesTo))} select`.execute(transaction);
  });
}

const opened = new WeakMap();

/**
 * Notes every row, queued jobs included, and the clock. `restore` puts back those that differ, far
 * quicker than they were made. `text` is all of the rows, to search.
 */
export async function takeSnapshot({ db, clock }) {
  if (!opened.has(db)) opened.set(db, await openTables(db));
  const { tables, readRows } = opened.get(db);
  const [now, noted] = [clock.now(), await readRows()];

  const findDifferences = async () =>
    (await readRows())
      .map((rows, at) => ({ table: tables[at], ...compare(rows, noted[at]) }))
      .filter(({ extra, missing }) => extra.length + missing.length > 0);

  async function restore() {
    clock.set(now);
    const differences = await findDifferences();
    if (differences.length > 0) await undo(db, differences);
  }
  return { restore, text: noted.join() };
}
