// An offer's terms hold no free text, so that none can carry a letter to the seller.
import Big from 'big.js';
import { object, type InferType, type TestContext } from 'yup';
import { refusal } from '../core/errors';
import { choice, day, instant, money, REQUIRED, salePrice, yesNo } from '../core/fields';
import { parseMoney } from '../core/money';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { fee } from '../net-sheets/figures';

export const FINANCING = {
  cash: 'Cash',
  conventional: 'Conventional',
  fha: 'FHA',
  va: 'VA',
  other: 'Other loan',
};

export const INSPECTION_PROTECTED = refusal(
  422,
  'inspection_protected',
  'In Massachusetts a seller may not accept an offer from a buyer who says that they will waive the home inspection (760 CMR 74.00), so there is no such choice.',
);

export const mayWaiveInspection = (state: string): boolean => state !== 'MA';

const sibling = ({ parent }: TestContext, name: string): unknown =>
  (parent as Record<string, unknown>)[name];

/** False while either is missing or unreadable, which its own field says. */
function exceeds(amount: unknown, limit: unknown): boolean {
  const [first, second] = [amount, limit].map(
    (each) => typeof each === 'string' && parseMoney(each),
  );
  return Boolean(first && second && new Big(first).gt(second));
}

const withinPrice = (field: typeof money): typeof money =>
  field.test(
    'within-price',
    'This is more than the price.',
    (value, context) => !exceeds(value, sibling(context, 'price')),
  );

const byClosing = day.test('by-closing', 'This falls after the closing date.', (value, context) => {
  const closingOn = sibling(context, 'closingOn');
  return !value || typeof closingOn !== 'string' || value <= closingOn;
});

const neededBy = (field: typeof money, other: string): typeof money =>
  field.test('needed', REQUIRED, (value, context) => Boolean(value || !sibling(context, other)));

const unlessWaived = (waiver: string): typeof day =>
  byClosing.test(
    'waived',
    'Give a date or waive it, not both.',
    (value, context) => !value || !sibling(context, waiver),
  );

export const termsInput = object({
  price: salePrice.required(REQUIRED),
  firstDeposit: neededBy(withinPrice(money), 'firstDepositDue'),
  firstDepositDue: byClosing,
  secondDeposit: neededBy(withinPrice(money), 'secondDepositDue'),
  secondDepositDue: byClosing,
  financing: choice(valuesOf(FINANCING)).test(
    'cash',
    'A cash offer has no loan amount and no mortgage date.',
    (value, context) =>
      value !== 'cash' ||
      !(Number(sibling(context, 'loanAmount')) || sibling(context, 'mortgageBy')),
  ),
  loanAmount: withinPrice(money),
  inspectionBy: unlessWaived('waivesInspection'),
  waivesInspection: yesNo,
  mortgageBy: unlessWaived('waivesMortgage'),
  waivesMortgage: yesNo,
  appraisalBy: unlessWaived('waivesAppraisal'),
  waivesAppraisal: yesNo,
  homeSaleBy: byClosing,
  credits: withinPrice(fee),
  buyerAgentPay: withinPrice(fee),
  closingOn: day,
  expiresAt: instant,
  escalationStep: neededBy(money, 'escalationCap'),
  escalationCap: neededBy(money, 'escalationStep').test(
    'above-price',
    'The cap must be above the price.',
    (value, context) => !value || exceeds(value, sibling(context, 'price')),
  ),
});
export type TermsInput = InferType<typeof termsInput>;

export const terms = object({
  price: reply.text,
  firstDeposit: reply.textOrNull,
  firstDepositDue: reply.textOrNull,
  secondDeposit: reply.textOrNull,
  secondDepositDue: reply.textOrNull,
  financing: reply.oneOf(valuesOf(FINANCING)).nullable(),
  loanAmount: reply.textOrNull,
  inspectionBy: reply.textOrNull,
  waivesInspection: reply.flagOrNull,
  mortgageBy: reply.textOrNull,
  waivesMortgage: reply.flagOrNull,
  appraisalBy: reply.textOrNull,
  waivesAppraisal: reply.flagOrNull,
  homeSaleBy: reply.textOrNull,
  credits: reply.textOrNull,
  buyerAgentPay: reply.textOrNull,
  closingOn: reply.textOrNull,
  expiresAt: reply.textOrNull,
  escalationStep: reply.textOrNull,
  escalationCap: reply.textOrNull,
});
export type Terms = InferType<typeof terms>;

/** The terms alone, with null for whatever is not stated. */
export const termsOf = (given: TermsInput): Terms =>
  Object.fromEntries(valuesOf(terms.fields).map((name) => [name, given[name] || null])) as Terms;

/** One with no date is due on acceptance. */
export function depositsOf(offer: Terms): { amount: string; due: string | null }[] {
  return [
    { amount: offer.firstDeposit, due: offer.firstDepositDue },
    { amount: offer.secondDeposit, due: offer.secondDepositDue },
  ].flatMap(({ amount, due }) => (amount && amount !== '0' ? { amount, due } : []));
}
