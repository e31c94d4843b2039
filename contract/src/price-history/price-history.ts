import Big from 'big.js';
import { object, type InferType } from 'yup';
import { formatMoney } from '../core/money';
import { reply } from '../core/reply';
import { formatDate } from '../core/time';

export const MAX_PRICES_SHOWN = 50;

export const askingPrice = object({
  /** `seen` is the first price known here of a home that was listed earlier. */
  kind: reply.oneOf(['listed', 'seen', 'changed'] as const),
  price: reply.text,
  at: reply.text,
});
export type AskingPrice = InferType<typeof askingPrice>;

export interface PriceLine {
  date: string;
  what: string;
  price: string;
}

/** "Cut $25,000 (5%)" */
function describeChange(from: string, to: string): string {
  const change = new Big(to).minus(from);
  const percent = change.abs().times(100).div(from).round(1);
  const words = `${change.lt(0) ? 'Cut' : 'Raised'} ${formatMoney(change.abs().toFixed(2))}`;
  return percent.gt(0) ? `${words} (${percent.toFixed()}%)` : words;
}

function describePrice({ kind, price }: AskingPrice, before?: AskingPrice): string {
  if (kind === 'listed') return before ? 'Listed again' : 'Listed';
  return kind === 'changed' && before ? describeChange(before.price, price) : 'Asking price';
}

/** Newest first. */
export function priceLinesOf(home: { priceHistory: AskingPrice[]; timeZone: string }): PriceLine[] {
  return home.priceHistory.map((asked, index, history) => ({
    date: formatDate(asked.at, home.timeZone),
    what: describePrice(asked, history[index + 1]),
    price: formatMoney(asked.price),
  }));
}
