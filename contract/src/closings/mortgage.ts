import { array, object, type InferType } from 'yup';
import { refusal, type FieldErrors } from '../core/errors';
import { choice, CHOOSE_ONE, day, wholeNumber, yesNo } from '../core/fields';
import { valuesOf } from '../core/words';
import { NOT_YET, type Day } from '../core/days';

export const MAX_CORRECTIONS = 10;

export const MORTGAGE_CHANGED = refusal(
  409,
  'mortgage_changed',
  "Someone else changed the loan's dates while you had them open. Check them, and save again.",
);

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
  /** It counts the saves. Send back the one that you read, so that you overwrite nobody. */
  revision: wholeNumber(0, 1_000_000),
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

type MaybeDay = Day | null | undefined;

/** What cannot have happened as told, by field. */
export function mortgageFaults(facts: Mortgage, today: Day): FieldErrors {
  const { appliedOn, estimateSentOn, disclosure, corrections } = facts;
  const faults: FieldErrors = {};

  function checkDay(field: string, given: MaybeDay, earliest?: MaybeDay, what?: string): void {
    if (given && given > today) faults[field] = NOT_YET.message;
    else if (given && earliest && given < earliest) faults[field] = `That is before ${what}.`;
  }

  function checkSending(path: string, sent: Sending, earliest: MaybeDay, what: string): void {
    checkDay(`${path}.sentOn`, sent.sentOn, earliest, what);
    checkDay(`${path}.receivedOn`, sent.receivedOn, sent.sentOn, 'it was sent');
    if (sent.sentOn && !sent.method) faults[`${path}.method`] = CHOOSE_ONE;
    if (sent.receivedOn && !sent.sentOn) faults[`${path}.sentOn`] = 'Say when it was sent.';
  }

  checkDay('appliedOn', appliedOn);
  checkDay('estimateSentOn', estimateSentOn, appliedOn, 'the application');
  checkSending('disclosure', disclosure, estimateSentOn, 'the Loan Estimate');
  for (const [index, correction] of corrections.entries())
    checkSending(`corrections.${index}`, correction, disclosure.sentOn, 'the first disclosure');
  return faults;
}
