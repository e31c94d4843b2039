import { countOf } from '@open-house/contract/core/words';

/** "Row 4", "5 rows: 2–5, 9". The numbers come in order. */
export function formatRows(rows: number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run && row <= run.last + 1) run.last = row;
    else runs.push({ first: row, last: row });
  }
  const ranges = runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
  const { size } = new Set(rows);
  return `${size === 1 ? 'Row' : `${countOf(size, 'row')}:`} ${ranges.join(', ')}`;
}
