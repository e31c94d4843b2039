/** The first ZIP of each run that belongs to one state. Null for the rest of the country. */
// prettier-ignore
const RUNS: [from: string, state: string | null][] = [
  ['00500', 'NY'], ['00600', null], ['01000', 'MA'], ['02800', 'RI'], ['03000', 'NH'],
  ['03900', 'ME'], ['05000', 'VT'], ['05500', 'MA'], ['05600', 'VT'], ['06000', 'CT'],
  ['06390', 'NY'], ['06391', 'CT'], ['07000', null], ['10000', 'NY'], ['15000', null],
  ['32000', 'FL'], ['34000', null], ['34100', 'FL'], ['35000', null],
];

/** The state of a whole ZIP in New England, New York or Florida. */
export function stateOfZip(zip: string): string | null {
  if (!/^\d{5}$/.test(zip)) return null;
  return RUNS.findLast(([from]) => from <= zip)?.[1] ?? null;
}
