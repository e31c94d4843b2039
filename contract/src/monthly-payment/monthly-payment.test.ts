import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  describeLeftOut,
  LOAN_YEARS,
  loanTerms,
  monthlyPayment,
  percentDown,
  usualDownPayment,
} from './monthly-payment';

const HOME = { price: '500000', state: 'MA', yearlyTaxes: null, monthlyFees: null };
const TERMS = { downPayment: '100000', rate: 6.5, years: 30 };

const dollars = (min = 0) =>
  fc.integer({ min, max: 1e14 - 1 }).map((cents) => new Big(cents).div(100).toFixed(2));
const homes = fc.record({
  price: dollars(100),
  state: fc.constantFrom('MA', 'FL'),
  yearlyTaxes: fc.option(dollars()),
  monthlyFees: fc.option(dollars()),
});
const rates = fc.integer({ min: 0, max: 30_000 }).map((thousandths) => thousandths / 1000);
const allTerms = fc.record({
  downPayment: fc.oneof(fc.constant('0'), dollars()),
  rate: rates,
  years: fc.constantFrom(...LOAN_YEARS),
});

/** Month by month, as a lender's statement would have it. */
function balanceAfter(loan, payment, { rate, years }) {
  let balance = new Big(loan);
  for (let month = 0; month < years * 12; month++)
    balance = balance.plus(balance.times(rate).div(1200)).minus(payment);
  return balance;
}

test.each([
  [{}, '2528.27'],
  [{ downPayment: '300000', rate: 6 }, '1199.10'],
  [{ downPayment: '400000', rate: 5, years: 15 }, '790.79'],
  [{ rate: 0 }, '1111.11'],
  [{ downPayment: '600000' }, '0.00'],
])('%j costs $%s a month', (terms, total) => {
  expect(monthlyPayment(HOME, { ...TERMS, ...terms }).total).toBe(total);
});

test('the payment that clears the loan exactly is within half a cent of the one given', () => {
  fc.assert(
    fc.property(homes, allTerms, (home, terms) => {
      const { loan, principalAndInterest } = monthlyPayment(home, terms);
      const left = (extra) => balanceAfter(loan, new Big(principalAndInterest).plus(extra), terms);
      return left('0.005').lte(0) && left('-0.005').gte(0);
    }),
    { numRuns: 40 },
  );
});

test('the parts that are shown add up to the total, and Florida has no taxes among them', () => {
  fc.assert(
    fc.property(homes, allTerms, (home, terms) => {
      const { principalAndInterest, taxes, fees, total } = monthlyPayment(home, terms);
      const sum = new Big(principalAndInterest).plus(taxes ?? 0).plus(fees ?? 0);
      expect(sum.toFixed(2)).toBe(total);
      expect(taxes === null).toBe(home.state === 'FL' || home.yearlyTaxes === null);
    }),
  );
});

test('a lower rate or more money down never costs more', () => {
  fc.assert(
    fc.property(homes, allTerms, rates, dollars(), (home, terms, rate, extra) => {
      const easier = {
        ...terms,
        rate: Math.min(rate, terms.rate),
        downPayment: new Big(terms.downPayment).plus(extra).toFixed(2),
      };
      return new Big(monthlyPayment(home, easier).total).lte(monthlyPayment(home, terms).total);
    }),
  );
});

test('the usual down payment never falls short of 20%', () => {
  fc.assert(
    fc.property(dollars(100), (price) => percentDown(price, usualDownPayment(price)) >= 20),
  );
});

test.each(['6.125', ' 6.125 % ', '6,125'])('a rate typed as %j is 6.125', (rate) => {
  expect(loanTerms.validateSync({ ...TERMS, downPayment: '$100k', rate })).toEqual({
    ...TERMS,
    rate: 6.125,
  });
});

test.each([
  [{ yearlyTaxes: '6000' }, '100000', 'home insurance'],
  [{ yearlyTaxes: '6000' }, '99999', 'mortgage insurance and home insurance'],
  [
    { yearlyTaxes: '6000', state: 'FL', type: 'condo' },
    '100000',
    'property taxes, association fees and home insurance',
  ],
])('for %j with %s down, it leaves out %s', (facts, downPayment, words) => {
  expect(describeLeftOut({ ...HOME, ...facts }, { ...TERMS, downPayment })).toBe(words);
});
