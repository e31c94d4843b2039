/** "Row 4", "Rows 2–5, 9". The numbers come in order. */
export function formatRows(rows: number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run && row <= run.last + 1) run.last = row;
    else runs.push({ first: row, last: row });
  }
  const ranges = runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
  return `${rows[0] === rows.at(-1) ? 'Row' : 'Rows'} ${ranges.join(', ')}`;
}
