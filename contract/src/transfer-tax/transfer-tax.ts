import Big from 'big.js';
import { object, type InferType } from 'yup';
import type { Day } from '../core/days';
import { formatMoney, sumOf, toMoney } from '../core/money';
import { reply } from '../core/reply';
import { formatNumber } from '../core/words';
import type { PropertyType } from '../listings/listing';
import { isAmong } from './counties';
import { RATES, type Charge, type Rate } from './rates';

export interface TaxedSale {
  state: string;
  county: string | null;
  /** The one that levies tax, which is not always the postal city. */
  town: string | null;
  type: PropertyType;
  price: string;
  closingOn: Day;
}

export const workedAmount = object({
  amount: reply.text,
  working: reply.text,
  source: reply.textOrNull,
  /** Why the amount may be wrong. */
  caution: reply.textOrNull,
});
export type WorkedAmount = InferType<typeof workedAmount>;

export const transferTax = object({
  sellerPays: reply.text,
  stateTax: workedAmount,
  localTax: workedAmount,
});
export type TransferTax = InferType<typeof transferTax>;

export const nothingDue = (working: string, caution: string | null = null): WorkedAmount => ({
  amount: '0',
  working,
  source: null,
  caution,
});

function fits(rate: Rate, sale: TaxedSale): boolean {
  const { from = '', counties, towns, types, priceOver = 0, priceFrom = 0 } = rate;
  const price = new Big(sale.price);
  return (
    sale.closingOn >= from &&
    price.gt(priceOver) &&
    price.gte(priceFrom) &&
    (!counties || isAmong(sale.county, counties)) &&
    (!towns || isAmong(sale.town, towns)) &&
    (!types || types.includes(sale.type))
  );
}

function levy(charge: Charge, price: Big): { amount: Big; working: string } {
  if ('flat' in charge) return { amount: new Big(charge.flat), working: 'The minimum' };
  const { over = 0, upTo = price } = charge;
  const slice = (price.lt(upTo) ? price : new Big(upTo)).minus(over);
  const above = over > 0 ? ` over ${formatMoney(String(over))}` : '';
  if ('percent' in charge)
    return {
      amount: slice.times(charge.percent).div(100),
      working: `${charge.percent}% of ${formatMoney(toMoney(slice))}${above}`,
    };
  const units = slice.div(charge.per).round(0, Big.roundUp);
  return {
    amount: units.times(charge.dollars),
    working: `${formatNumber(units.toNumber())} × ${formatMoney(charge.dollars)} for each $${charge.per}${above}`,
  };
}

function apply(rates: Rate[], sale: TaxedSale): WorkedAmount {
  const rate = rates.find((each) => fits(each, sale));
  if (!rate) return nothingDue('None that we know of');
  const price = new Big(sale.price);
  const parts = rate.charges
    .filter(({ over = 0 }) => price.gt(over))
    .map((charge) => levy(charge, price));
  const due = sumOf(parts.map(({ amount }) => amount)).div(rate.sellerPaysHalf ? 2 : 1);
  const steps = [
    parts.map(({ working }) => working).join(', plus ') || 'The buyer pays it',
    rate.sellerPaysHalf && 'split with the buyer',
    rate.roundsToDollar && 'to the nearest dollar',
  ];
  return {
    amount: toMoney(rate.roundsToDollar ? due.round() : due),
    working: steps.filter(Boolean).join(', '),
    source: rate.source,
    caution: rate.unsettled ? `This rate is unsettled. ${rate.unsettled}` : null,
  };
}

export function transferTaxOn(sale: TaxedSale): TransferTax {
  const rates = RATES[sale.state];
  const stateTax = rates
    ? apply(rates.state, sale)
    : nothingDue('Not worked out', "We don't have this state's transfer tax.");
  const localTax = apply(rates?.local ?? [], sale);
  return { sellerPays: toMoney(sumOf([stateTax.amount, localTax.amount])), stateTax, localTax };
}
