import Big from 'big.js';
import { number, object, type InferType } from 'yup';
import { decimal, money, REQUIRED } from '../core/fields';
import { listOf, valuesOf } from '../core/words';
import type { Listing } from '../listings/listing';
import { shownTaxesOf } from '../listings/past-taxes';

export const LOAN_YEARS = [30, 20, 15];

/** A place to start, and no quote: the app knows nothing of today's rates. */
export const EXAMPLE_RATE = 6.5;

/** With less down than this, lenders usually ask for mortgage insurance. */
const USUAL_SHARE_DOWN = 0.2;

const percent = decimal(0, 30);

export const loanTerms = object({
  downPayment: money.required(REQUIRED),
  /** Percent a year. It counts to three decimals, as in 6.125. */
  rate: percent
    .transform((value: unknown, typed: unknown) =>
      typeof typed === 'string' ? percent.cast(asPlainNumber(typed), { assert: false }) : value,
    )
    .required(REQUIRED),
  years: number().oneOf(LOAN_YEARS).required(REQUIRED),
});
export type LoanTerms = InferType<typeof loanTerms>;

/** Some keypads offer only a comma. */
const asPlainNumber = (typed: string): string => typed.replace(',', '.').replace(/%\s*$/, '');

export type PricedHome = Pick<Listing, 'price' | 'state' | 'yearlyTaxes' | 'monthlyFees'>;

export interface MonthlyPayment {
  loan: string;
  principalAndInterest: string;
  /** Null where it is not known. */
  taxes: string | null;
  fees: string | null;
  total: string;
}

const toCents = (dollars: string): bigint => BigInt(new Big(dollars).times(100).toFixed(0));
const toDollars = (cents: bigint): string => new Big(cents.toString()).div(100).toFixed(2);
const divideRounding = (whole: bigint, parts: bigint): bigint =>
  (2n * whole + parts) / (2n * parts);

/** A month's interest is a whole number of these: thousandths of a percent, over twelve. */
const RATE_PARTS = 1_200_000n;

/** The level payment, as one exact fraction that is rounded once. */
function repayment(loan: bigint, { rate, years }: LoanTerms): bigint {
  const months = years * 12;
  const interest = BigInt(new Big(rate).times(1000).toFixed(0));
  if (interest === 0n) return divideRounding(loan, BigInt(months));
  let [grown, whole] = [1n, 1n];
  for (let month = 0; month < months; month++) {
    grown *= RATE_PARTS + interest;
    whole *= RATE_PARTS;
  }
  return divideRounding(loan * interest * grown, RATE_PARTS * (grown - whole));
}

/** Each part is rounded to the cent, and the total is their sum. */
export function monthlyPayment(home: PricedHome, terms: LoanTerms): MonthlyPayment {
  const owed = toCents(home.price) - toCents(terms.downPayment);
  const loan = owed > 0n ? owed : 0n;
  const principalAndInterest = repayment(loan, terms);
  const yearlyTaxes = shownTaxesOf(home);
  const taxes = divideRounding(toCents(yearlyTaxes ?? '0'), 12n);
  const fees = toCents(home.monthlyFees ?? '0');
  return {
    loan: toDollars(loan),
    principalAndInterest: toDollars(principalAndInterest),
    taxes: yearlyTaxes && toDollars(taxes),
    fees: home.monthlyFees && toDollars(fees),
    total: toDollars(principalAndInterest + taxes + fees),
  };
}

export const usualDownPayment = (price: string): string =>
  new Big(price).times(USUAL_SHARE_DOWN).toFixed(0, Big.roundUp);

/** In whole percent. It rounds down, so that nobody is told of 20% who falls short of it. */
export const percentDown = (price: string, downPayment: string): number =>
  Math.min(100, new Big(downPayment).times(100).div(price).round(0, Big.roundDown).toNumber());

/** "property taxes and home insurance" */
export function describeLeftOut(
  home: PricedHome & Pick<Listing, 'type' | 'hasHoa'>,
  { downPayment }: LoanTerms,
): string {
  const isLeftOut = {
    'property taxes': shownTaxesOf(home) === null,
    'association fees': home.monthlyFees === null && (home.hasHoa ?? home.type === 'condo'),
    'mortgage insurance': new Big(home.price).times(USUAL_SHARE_DOWN).gt(downPayment),
    'home insurance': true,
  };
  return listOf(valuesOf(isLeftOut).filter((cost) => isLeftOut[cost]));
}
