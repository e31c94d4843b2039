import { array, object, type InferType } from 'yup';
import type { FieldErrors } from '../core/errors';
import { choice, CHOOSE_ONE, day, yesNo } from '../core/fields';
import { valuesOf } from '../core/words';
import { NOT_YET, type Day } from '../core/days';

export const MAX_CORRECTIONS = 10;

export const LENDER_WEEKS = { five_days: 'Mon–Fri', six_days: 'Mon–Sat', seven_days: 'Every day' };

export const SENDING_METHODS = {
  hand: 'In person',
  email: 'Email',
  mail: 'Mail',
  courier: 'Courier',
};

export const CORRECTION_REASONS = {
  apr: 'Inaccurate APR',
  product: 'Changed loan product',
  penalty: 'Added prepayment penalty',
  other: 'Something else',
};

const sending = object({
  sentOn: day,
  method: choice(valuesOf(SENDING_METHODS)),
  /** Only where the buyer is shown to have had it on that day. */
  receivedOn: day,
});
export type Sending = InferType<typeof sending>;

/** What has really happened to the buyer's loan. */
export const mortgage = object({
  financed: yesNo.required(CHOOSE_ONE),
  appliedOn: day,
  lenderWeek: choice(valuesOf(LENDER_WEEKS)).required(CHOOSE_ONE),
  lenderOpensOnHolidays: yesNo,
  estimateSentOn: day,
  disclosure: sending,
  corrections: array(
    sending.shape({ reason: choice(valuesOf(CORRECTION_REASONS)).required(CHOOSE_ONE) }),
  )
    .max(MAX_CORRECTIONS, `Record at most ${MAX_CORRECTIONS} corrections.`)
    .required('Send a list, empty if there are none.'),
});
export type Mortgage = InferType<typeof mortgage>;

export function newMortgage(financed: boolean): Mortgage {
  return { financed, lenderWeek: 'five_days', disclosure: {}, corrections: [] };
}

function dayFault(
  given: Day | null | undefined,
  today: Day,
  ...[earliest, words]: Bound
): string | null {
  if (!given) return null;
  if (given > today) return NOT_YET.message;
  return earliest && given < earliest ? `That is before ${words}.` : null;
}
type Bound = [] | [earliest: Day | null | undefined, words: string];

/** What cannot have happened as told, by field. */
export function mortgageFaults(facts: Mortgage, today: Day): FieldErrors {
  const { appliedOn, estimateSentOn, disclosure, corrections } = facts;
  const faults: Record<string, string | null> = {
    appliedOn: dayFault(appliedOn, today),
    estimateSentOn: dayFault(estimateSentOn, today, appliedOn, 'the application'),
  };

  function checkSending(
    path: string,
    { sentOn, method, receivedOn }: Sending,
    ...bound: Bound
  ): void {
    faults[`${path}.sentOn`] =
      receivedOn && !sentOn ? 'Say when it was sent.' : dayFault(sentOn, today, ...bound);
    faults[`${path}.method`] = sentOn && !method ? CHOOSE_ONE : null;
    faults[`${path}.receivedOn`] = dayFault(receivedOn, today, sentOn, 'it was sent');
  }
  checkSending('disclosure', disclosure, estimateSentOn, 'the Loan Estimate');
  corrections.forEach((correction, index) =>
    checkSending(
      `corrections.${index}`,
      correction,
      disclosure.sentOn,
      'the first Closing Disclosure',
    ),
  );
  return Object.fromEntries(
    Object.entries(faults).flatMap(([field, fault]) => (fault ? [[field, fault]] : [])),
  );
}
