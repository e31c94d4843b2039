import Big from 'big.js';

const TYPED_DOLLARS = /^\$?\s*(\d{1,3}(?:[,\s]\d{3}){1,3}|\d{1,12})(\.\d{1,3})?\s*([km])?$/i;
const MULTIPLIERS: Record<string, number> = { k: 1_000, m: 1_000_000 };
const MAX_DOLLARS = 1e12;

/** To the cent, with halves rounded up. */
export const toMoney = (amount: Big): string => amount.toFixed(2).replace(/\.00$/, '');

export const sumOf = (amounts: (Big | string)[]): Big =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));

/** `$500,000`, `500000.00` and `500k` all give `500000`. Null when it is not an amount. */
export function parseMoney(typed: string): string | null {
  const [, dollars, fraction = '', suffix = ''] = TYPED_DOLLARS.exec(typed.trim()) ?? [];
  // "500.000" is half a million to some people and five hundred to others.
  const isAmbiguous = fraction.length > 3 && !suffix;
  if (!dollars || isAmbiguous) return null;
  const amount = new Big(dollars.replace(/\D/g, '') + fraction).times(
    MULTIPLIERS[suffix.toLowerCase()] ?? 1,
  );
  return amount.lt(MAX_DOLLARS) ? toMoney(amount) : null;
}

export function formatMoney(amount: string): string {
  const value = new Big(amount);
  return `${value.lt(0) ? '−' : ''}$${toMoney(value.abs()).replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
}
