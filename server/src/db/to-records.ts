const snakeCase = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Rows that have the same fields, as the JSON that `json_populate_recordset` takes. */
export function toRecords<Row extends object>(rows: Row[]): string {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const columns = fields.map((field) => [snakeCase(field), field] as const);
  return JSON.stringify(
    rows.map((row) => Object.fromEntries(columns.map(([column, field]) => [column, row[field]]))),
  );
}
