import { object, type InferType } from 'yup';
import { dateInWords, type Day } from '../core/days';
import { choice, CHOOSE_A_DATE, CHOOSE_ONE, day, REQUIRED, typed } from '../core/fields';
import { formatMoney, parseMoney } from '../core/money';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const AGREEMENT_KINDS = {
  exclusive: 'Exclusive',
  non_exclusive: 'Non-exclusive',
  touring: 'Touring only',
};

/** The pay must be a figure: "whatever the seller offers" is not allowed. */
export const PAY_BASES = { percent: 'Percent of the price', flat: 'Flat fee', hourly: 'Hourly' };

export const buyerAgreement = object({
  id: reply.text,
  buyerId: reply.text,
  agentName: reply.text,
  kind: reply.oneOf(valuesOf(AGREEMENT_KINDS)),
  startsOn: reply.text,
  /** Its last day. */
  endsOn: reply.text,
  payBasis: reply.oneOf(valuesOf(PAY_BASES)),
  /** Percent or dollars. */
  pay: reply.text,
  /** Of the signed PDF. */
  fileName: reply.textOrNull,
});
export type BuyerAgreement = InferType<typeof buyerAgreement>;

const percent = typed((value) => value.replace(/\s*%$/, '').replace(/^\./, '0.')).matches(
  /^\d{1,2}(\.\d{1,3})?$/,
  'Enter a percentage, like 2.5.',
);

const dollars = typed((value) => parseMoney(value) ?? value).test(
  'money',
  'Enter dollars, like $5,000.',
  (value) => !value || parseMoney(value) !== null,
);

export const agreementTerms = object({
  kind: choice(valuesOf(AGREEMENT_KINDS)).required(CHOOSE_ONE),
  startsOn: day.required(CHOOSE_A_DATE),
  endsOn: day
    .required(CHOOSE_A_DATE)
    .test('order', "It can't end before it starts.", (value, { parent }) => {
      const { startsOn } = parent as { startsOn: unknown };
      return typeof startsOn !== 'string' || value >= startsOn;
    }),
  payBasis: choice(valuesOf(PAY_BASES)).required(CHOOSE_ONE),
  pay: typed()
    .required(REQUIRED)
    .when('payBasis', ([basis]) => (basis === 'percent' ? percent : dollars).required(REQUIRED)),
});
export type AgreementTerms = InferType<typeof agreementTerms>;

type Term = Pick<BuyerAgreement, 'startsOn' | 'endsOn'>;

export const isInForce = ({ startsOn, endsOn }: Term, on: Day): boolean =>
  startsOn <= on && on <= endsOn;

export const describeTerm = ({ startsOn, endsOn }: Term): string =>
  [...new Set([startsOn, endsOn])].map(dateInWords).join(' to ');

export function describePay({ payBasis, pay }: Pick<BuyerAgreement, 'payBasis' | 'pay'>): string {
  if (payBasis === 'percent') return `${Number(pay)}% of the price`;
  return `${formatMoney(pay)} ${payBasis === 'hourly' ? 'an hour' : 'flat fee'}`;
}
