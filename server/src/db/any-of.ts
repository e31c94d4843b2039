import { sql, type RawBuilder } from 'kysely';

/** To compare a column with. Unlike `in`, it is one parameter at any length, and may be empty. */
export function anyOf(values: readonly string[]): RawBuilder<string> {
  return sql`any(${values})`;
}

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
