import Big from 'big.js';
import { object, type InferType } from 'yup';
import type { Day } from '../core/days';
import { formatMoney, sumOf, toMoney } from '../core/money';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { PROPERTY_TYPES } from '../listings/listing';
import { countyMatters } from '../transfer-tax/counties';
import { RATES, RATES_AS_OF } from '../transfer-tax/rates';
import {
  nothingDue,
  transferTaxOn,
  workedAmount,
  type WorkedAmount,
} from '../transfer-tax/transfer-tax';
import { workOut, type Figures, type LineName } from './figures';

export const LINES: Record<LineName, string> = {
  listingCommission: 'Listing commission',
  buyerAgentPay: "Buyer's agent's pay",
  credits: 'Credits to the buyer',
  stateTax: 'State transfer tax',
  localTax: 'Local transfer tax',
  payoff: 'Mortgage payoff',
  otherCosts: 'Other costs',
};

export const NET_TO_SELLER = 'Net to seller';

export const SMALL_PRINT = `An estimate, with tax rates as of ${RATES_AS_OF} that no attorney has reviewed. The contract can move any cost to the other side. Tax on a gain is left out, and so is what may be withheld from a seller who lives out of state or abroad.`;

export const taxedHome = object({
  state: reply.text,
  county: reply.textOrNull,
  town: reply.text,
  type: reply.oneOf(valuesOf(PROPERTY_TYPES)),
  /** Its agent has checked the county and the town. Until then they are guessed from the address. */
  isConfirmed: reply.flag,
});
export type TaxedHome = InferType<typeof taxedHome>;

const sheetLine = workedAmount.shape({
  name: reply.oneOf(valuesOf(LINES)),
  /** What was typed on this sheet itself. */
  figure: reply.textOrNull,
});
export type SheetLine = InferType<typeof sheetLine>;

export const netSheet = object({
  price: reply.text,
  lines: reply.list(sheetLine),
  /** Below zero when the seller would have to bring money. */
  netToSeller: reply.text,
});
export type NetSheet = InferType<typeof netSheet>;

/** What every sheet of one home starts from. */
export interface SellersCosts {
  home: TaxedHome;
  figures: Figures;
}

interface Sale {
  price: string;
  closingOn: Day;
  /** What it asks takes the place of what the seller had assumed. */
  offer?: Pick<Figures, 'credits' | 'buyerAgentPay'> & { overwrites: Figures };
}

export const townMatters = (state: string): boolean =>
  RATES[state]?.local.some(({ towns }) => towns) ?? false;

/** What the agent confirms. Null where the state's rate is the same everywhere. */
export function placeThatMatters(state: string): 'county' | 'town' | null {
  if (countyMatters(state)) return 'county';
  return townMatters(state) ? 'town' : null;
}

function usualLines(home: TaxedHome, sale: Sale): Record<LineName, WorkedAmount> {
  const { stateTax, localTax } = transferTaxOn({ ...home, ...sale });
  const place = !home.isConfirmed && placeThatMatters(home.state);
  const doubts = [
    stateTax.caution,
    place && `The transfer tax depends on the ${place}, which the agent has yet to confirm.`,
  ];
  const notAsked = nothingDue(sale.offer ? 'None asked' : 'None assumed');
  return {
    listingCommission: nothingDue('Counted as nothing', 'The listing commission is not entered.'),
    buyerAgentPay: notAsked,
    credits: notAsked,
    stateTax: { ...stateTax, caution: doubts.filter(Boolean).join(' ') || null },
    localTax,
    payoff: nothingDue('Counted as nothing', 'The payoff is not entered.'),
    otherCosts: nothingDue('Such as an attorney, recording and repairs'),
  };
}

export function netSheetOf({ home, figures }: SellersCosts, sale: Sale): NetSheet {
  const { price, offer } = sale;
  const usual = usualLines(home, sale);

  function figureOf(name: LineName): [figure: Figures[LineName], origin: string] {
    if (offer?.overwrites[name]) return [offer.overwrites[name], 'Overwritten'];
    const isAsked = offer && (name === 'credits' || name === 'buyerAgentPay');
    return isAsked ? [offer[name], 'Asked in the offer'] : [figures[name], 'As entered'];
  }

  const lines = valuesOf(LINES).map((name) => {
    const [figure, origin] = figureOf(name);
    return {
      ...(figure ? workOut(figure, price, origin) : usual[name]),
      name,
      figure: (offer?.overwrites ?? figures)[name] ?? null,
    };
  });
  const costs = sumOf(lines.map(({ amount }) => amount));
  return { price, lines, netToSeller: toMoney(new Big(price).minus(costs)) };
}

/** "−$2,280" */
export const formatCost = (amount: string): string => formatMoney(`-${amount}`);

/** Each reason once, why any of these sheets may be off. */
export const cautionsOf = (sheets: NetSheet[]): string[] => [
  ...new Set(sheets.flatMap(({ lines }) => lines.flatMap(({ caution }) => caution ?? []))),
];
