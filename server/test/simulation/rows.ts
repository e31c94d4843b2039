import { sql } from 'kysely';

const camelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

async function listTables(db) {
  const tables = await db.introspection.getTables();
  return tables.filter(({ schema, name }) => schema === 'public' && !name.includes('migration'));
}

/** Ids count up in place of being drawn, so that a seed picks the same rows on every run. */
export async function countIdsUp(db) {
  await sql`create sequence next_id`.execute(db);
  for (const { name, columns, isView } of await listTables(db)) {
    const id = columns.find((column) => column.name === 'id');
    if (!isView && id?.dataType === 'uuid' && id.hasDefaultValue)
      await sql`
        alter table ${sql.id(name)} alter id
        set default (lpad(to_hex(nextval('next_id')), 8, '0') || '-0000-4000-8000-000000000000')::uuid
      `.execute(db);
  }
}

function asField({ name, dataType }) {
  const instant = `to_char("${name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return `${dataType === 'timestamptz' ? instant : `"${name}"`} as "${camelCase(name)}"`;
}

function dumpOf({ name, columns }) {
  const fields = columns.filter(({ dataType }) => dataType !== 'bytea').map(asField);
  const order = columns.some((column) => column.name === 'id') ? 'id' : 'whole::text';
  return `(select coalesce(json_agg(whole order by ${order}), '[]')::text
    from (select ${fields.join()} from "${name}") whole)`;
}

/** Gives a function that reads every table and view. One that is unchanged keeps its array. */
export async function rowReader(db) {
  const tables = await listTables(db);
  // As a function, it is planned once.
  await sql
    .raw(
      `create function dump_rows() returns text[] language plpgsql
      as $$ begin return array[${tables.map(dumpOf).join()}]; end $$`,
    )
    .execute(db);
  const last = tables.map(() => ({}));
  return async () => {
    const [{ dumps }] = (await sql`select to_json(dump_rows()) as dumps`.execute(db)).rows;
    dumps.forEach((dump, at) => {
      if (dump !== last[at].dump) last[at] = { dump, rows: JSON.parse(dump) };
    });
    return Object.fromEntries(tables.map(({ name }, at) => [camelCase(name), last[at].rows]));
  };
}
