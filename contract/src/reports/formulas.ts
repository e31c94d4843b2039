import Big from 'big.js';

/** Rounded half up to one decimal place, in exact arithmetic. Null with nothing to average. */
export function average(sum: number, count: number): number | null {
  return count === 0 ? null : new Big(sum).div(count).round(1, Big.roundHalfUp).toNumber();
}

export function percent(part: number, whole: number): number | null {
  return whole === 0
    ? null
    : new Big(part).times(100).div(whole).round(0, Big.roundHalfUp).toNumber();
}

/** Whole percentages that add up to 100, by largest remainders. Null with nothing to split. */
export function split<K extends string>(counts: Record<K, number>): Record<K, number> | null {
  const entries = Object.entries<number>(counts);
  const total = entries.reduce((sum, [, count]) => sum + count, 0);
  if (total === 0) return null;
  const shares = entries.map(([key, count]) => ({
    key,
    share: Math.floor((count * 100) / total),
    remainder: (count * 100) % total,
  }));
  const unassigned = shares.reduce((left, { share }) => left - share, 100);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const roundedUp of byRemainder.slice(0, unassigned)) roundedUp.share += 1;
  return Object.fromEntries(shares.map(({ key, share }) => [key, share])) as Record<K, number>;
}
