import type { Mortgage, Sending } from '@open-house/contract/closings/mortgage';
import type { LenderForm } from '@open-house/contract/closings/mortgage-clock';
import type { Day } from '@open-house/contract/core/days';

/** The loan with this form sent today, where it is still awaited. */
export function markSent(facts: Mortgage, form: LenderForm, today: Day): Mortgage {
  if (form === 'loan_estimate') return { ...facts, estimateSentOn: facts.estimateSentOn ?? today };
  const send = <S extends Sending>(one: S): S => ({ ...one, sentOn: one.sentOn ?? today });
  return {
    ...facts,
    disclosure: send(facts.disclosure),
    corrections: facts.corrections.map((one) => (one.reason === 'other' ? one : send(one))),
  };
}
