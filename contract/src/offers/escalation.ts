import Big from 'big.js';
import { toMoney } from '../core/money';
import type { Terms } from './terms';

type Clause = Pick<Terms, 'price' | 'escalationStep' | 'escalationCap'>;

/** One step over the best rival, but never past the cap or under its own price. */
export function escalatedPrice(
  { price, escalationStep, escalationCap }: Clause,
  rivalPrices: string[],
): string {
  if (!escalationStep || !escalationCap) return price;
  const wanted = rivalPrices
    .map((rival) => new Big(rival).plus(escalationStep))
    .reduce((best, next) => (next.gt(best) ? next : best), new Big(price));
  return wanted.gt(escalationCap) ? escalationCap : toMoney(wanted);
}
