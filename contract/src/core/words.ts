/** "1,200" */
export const formatNumber = (number: number): string => number.toLocaleString('en-US');

/** "1 visit", "1,200 visits" */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** An enum is declared once, as its values with their labels; this gives the values. */
export function valuesOf<T extends string>(labels: Readonly<Record<T, unknown>>): T[] {
  return Object.keys(labels) as T[];
}

/** Joins the parts that are present: "3 bd · 2 ba". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Ann", "Ann and Bo", "Ann, Bo and Cy" */
export function listOf(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' and ');
}

/** "Maria Elena Ortiz" gives "MO". */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
