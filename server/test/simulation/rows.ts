import { sql } from 'kysely';

const BETWEEN_ROWS = '\x1e';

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
  return `(select coalesce(string_agg(to_json(whole)::text, '${BETWEEN_ROWS}' order by ${order}), '')
    from (select ${fields.join()} from "${name}") whole)`;
}

/** What is unchanged stays the same object, and rows keep the order in which they first appeared. */
function tableParser() {
  const [parsed, places] = [new Map(), new Map()];
  const placeOf = (row) => places.get(row.id ?? row);
  let last = { dump: '', rows: [] };
  function parse(text) {
    if (!parsed.has(text)) parsed.set(text, JSON.parse(text));
    const row = parsed.get(text);
    if (!places.has(row.id ?? row)) places.set(row.id ?? row, places.size);
    return row;
  }
  return (dump) => {
    if (dump === last.dump) return last.rows;
    const rows = dump.split(BETWEEN_ROWS).filter(Boolean).map(parse);
    last = { dump, rows: rows.sort((one, other) => placeOf(one) - placeOf(other)) };
    return rows;
  };
}

/** Gives a function that reads every table and view, for one run. */
export async function rowReader(db) {
  const tables = await listTables(db);
  // As a function, it is planned once.
  await sql
    .raw(
      `create or replace function dump_rows() returns text[] language plpgsql
      as $$ begin return array[${tables.map(dumpOf).join()}]; end $$`,
    )
    .execute(db);
  const parsers = tables.map(tableParser);
  return async () => {
    const { rows } = await sql`select unnest(dump_rows()) as dump`.execute(db);
    return Object.fromEntries(
      rows.map(({ dump }, at) => [camelCase(tables[at].name), parsers[at](dump)]),
    );
  };
}
