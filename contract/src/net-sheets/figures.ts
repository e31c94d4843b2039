import Big from 'big.js';
import { object, type InferType } from 'yup';
import { money, typed } from '../core/fields';
import { formatMoney, parseMoney, toMoney } from '../core/money';
import type { WorkedAmount } from '../transfer-tax/transfer-tax';

const MAX_PERCENT = 20;
const MIN_BARE_DOLLARS = 100;

/** Gives "2.5%" or "$12,000". A number pad has neither sign, so a bare number goes by its size. */
function parseFee(value: string): string | null {
  const [, percent] = /^(\d{1,2}(?:\.\d{1,4})?|\.\d{1,4})\s*(?:%|percent)?$/i.exec(value) ?? [];
  if (percent) return Number(percent) <= MAX_PERCENT ? `${new Big(percent).toFixed()}%` : null;
  const dollars = parseMoney(value);
  const isClear = value.startsWith('$') || Number(dollars) >= MIN_BARE_DOLLARS;
  return dollars && isClear ? formatMoney(dollars) : null;
}

/** A share of the price, or dollars. */
export const fee = typed((value) => parseFee(value) ?? value).test(
  'fee',
  `Enter a percentage up to ${MAX_PERCENT}, like 2.5%, or dollars, like $12,000.`,
  (value) => !value || parseFee(value) !== null,
);

export const FEE_HINT = 'A percentage of the price, or dollars.';

/** What someone typed for a sheet's lines. Null takes one back, and one left out stays as it is. */
export const figuresInput = object({
  listingCommission: fee,
  buyerAgentPay: fee,
  credits: fee,
  stateTax: fee,
  localTax: fee,
  payoff: money,
  otherCosts: money,
});
export type Figures = InferType<typeof figuresInput>;
export type LineName = keyof Figures;

export function workOut(figure: string, price: string, origin: string): WorkedAmount {
  const isShare = figure.endsWith('%');
  const number = new Big(figure.replace(/[$,%]/g, ''));
  return {
    amount: toMoney(isShare ? number.times(price).div(100) : number),
    working: isShare ? `${origin}: ${figure} of ${formatMoney(price)}` : origin,
    source: null,
    caution: null,
  };
}
