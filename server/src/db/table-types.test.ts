import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';

const { server } = useTestServer();
const SOURCE = join(import.meta.dirname, '..');

/** What the driver makes of each of PostgreSQL's types, where that is not a string. */
const KINDS = {
  bool: 'boolean',
  int2: 'number',
  int4: 'number',
  int8: 'number',
  float4: 'number',
  float8: 'number',
  bytea: 'object',
};
const kindOfColumn = (type) =>
  type.startsWith('_') ? `${kindOfColumn(type.slice(1))}[]` : (KINDS[type] ?? 'string');

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** The columns that the `Tables` interface declares, by table, as the compiler sees them. */
async function readDeclared() {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) =>
    file.endsWith('tables.ts'),
  );
  const database = join(SOURCE, 'db/database.ts');
  const program = ts.createProgram([database, ...files.map((file) => join(SOURCE, file))], {
    strict: true,
    target: ts.ScriptTarget.ESNext,
    module: ts.ModuleKind.Preserve,
    types: ['node'],
  });
  const checker = program.getTypeChecker();
  const mapMembers = (type, describe) =>
    Object.fromEntries(
      type
        .getProperties()
        .map((member) => [member.name, describe(checker.getTypeOfSymbol(member))]),
    );

  function kindOf(type) {
    if (checker.isArrayType(type)) return `${kindOf(checker.getTypeArguments(type)[0])}[]`;
    const primitives = [checker.getStringType(), checker.getNumberType(), checker.getBooleanType()];
    const primitive = primitives.find((candidate) => checker.isTypeAssignableTo(type, candidate));
    return primitive ? checker.typeToString(primitive) : 'object';
  }

  function describeColumn(type) {
    const { __select__: read = type, __insert__: written = type } = mapMembers(
      type,
      (part) => part,
    );
    return {
      kind: kindOf(read.getNonNullableType()),
      isNullable: checker.isTypeAssignableTo(checker.getNullType(), read),
      isOptional: checker.isTypeAssignableTo(checker.getUndefinedType(), written),
      isReadOnly: written === checker.getNeverType(),
    };
  }

  const exported = checker.getExportsOfModule(
    checker.getSymbolAtLocation(program.getSourceFile(database)),
  );
  const tables = checker.getDeclaredTypeOfSymbol(exported.find(({ name }) => name === 'Tables'));
  return mapMembers(tables, (table) => mapMembers(table, describeColumn));
}

async function readReal(db) {
  const { rows } = await sql`
    select table_name, column_name, udt_name as type, is_nullable = 'YES' as is_nullable,
      is_generated = 'ALWAYS' or table_type = 'VIEW' as is_computed,
      column_default is not null or is_identity = 'YES' as has_default
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public'
  `.execute(db);
  const tables = {};
  for (const { tableName, columnName, ...column } of rows)
    (tables[camelCase(tableName)] ??= {})[camelCase(columnName)] = column;
  return tables;
}

function mismatchOf(declared, real) {
  if (!real) return 'does not exist';
  const isNeeded = !real.isNullable && !real.hasDefault && !real.isComputed;
  if (!declared) return isNeeded && 'is needed by every insert, and not declared';
  if (!real.type.startsWith('json') && declared.kind !== kindOfColumn(real.type))
    return `is read as ${kindOfColumn(real.type)}, not ${declared.kind}`;
  // PostgreSQL does not know whether what it computes can be null.
  if (!real.isComputed && declared.isNullable !== real.isNullable)
    return real.isNullable ? 'can be null' : 'cannot be null';
  return isNeeded && (declared.isOptional || declared.isReadOnly) && 'has no default';
}

const declaredTables = await readDeclared();

async function mismatchesIn(db) {
  const realTables = await readReal(db);
  return Object.entries(declaredTables).flatMap(([table, declared]) =>
    Object.keys({ ...declared, ...realTables[table] }).flatMap((column) => {
      const mismatch = mismatchOf(declared[column], realTables[table]?.[column]);
      return mismatch ? `${table}.${column} ${mismatch}` : [];
    }),
  );
}

test('every tables.ts agrees with the migrated schema', async () => {
  expect(await mismatchesIn(server.db)).toEqual([]);
});

test('the check notices each kind of drift', async () => {
  await sql`
    alter table tries drop expires_at, alter count type text, add owner text not null;
    alter table sessions alter id drop default, alter expires_at drop not null
  `.execute(server.db);
  expect(await mismatchesIn(server.db)).toEqual(
    expect.arrayContaining([
      'tries.expiresAt does not exist',
      'tries.count is read as string, not number',
      'tries.owner is needed by every insert, and not declared',
      'sessions.id has no default',
      'sessions.expiresAt can be null',
    ]),
  );
});
