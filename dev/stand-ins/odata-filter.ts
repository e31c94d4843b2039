export type Row = Record<string, unknown>;
type Test = (row: Row) => boolean;

function parseComparison(comparison: string): Test {
  const [, field = '', quoted, flag, since] =
    /^(\w+) (?:eq '(.*)'|eq (true|false)|ge (\d{4}-\S+))$/.exec(comparison) ?? [];
  if (!field) throw new Error(`Not understood: ${comparison}`);
  if (since) return (row) => Date.parse(String(row[field])) >= Date.parse(since);
  return (row) => row[field] === (quoted?.replaceAll("''", "'") ?? flag === 'true');
}

/** Takes `eq` and `ge`, joined by `and`, or by `or` within brackets. Anything else is an error. */
export function parseFilter(filter: string): Test {
  const clauses = (filter ? filter.split(' and ') : []).map((clause) =>
    (/^\((.*)\)$/.exec(clause)?.[1]?.split(' or ') ?? [clause]).map(parseComparison),
  );
  return (row) => clauses.every((choices) => choices.some((test) => test(row)));
}
