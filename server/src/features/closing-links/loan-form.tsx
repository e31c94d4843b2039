import {
  CORRECTION_REASONS,
  LENDER_WEEKS,
  MAX_CORRECTIONS,
  mortgage,
  MORTGAGE_CHANGED,
  SENDING_METHODS,
  type Mortgage,
} from '@open-house/contract/closings/mortgage';
import { disclosureDeadlines } from '@open-house/contract/closings/mortgage-clock';
import { dayInWords } from '@open-house/contract/core/days';
import { ApiError, isRefusal, refuse } from '@open-house/contract/core/errors';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import {
  CheckboxField,
  ChoiceField,
  Form,
  FormContext,
  HiddenField,
  MoreFields,
  TextField,
  useSentForm,
  type FormValues,
} from '../../pages/form';
import type { GuardedClosing } from '../closings/guarded-closing';

export const LOAN_FORM = 'loan';

const CORRECTION_FIELDS = ['reason', 'sentOn', 'method', 'receivedOn'];
const correctionPath = (index: number): string => `corrections.${index}`;

function valuesUnder(prefix: string, facts: object): FormValues {
  const given = Object.entries(facts).filter(([, value]) => value != null);
  return Object.fromEntries(given.map(([name, value]) => [prefix + name, String(value)]));
}

function toValues({ disclosure, corrections, ...facts }: Mortgage): FormValues {
  return corrections.reduce(
    (values, correction, index) => ({
      ...values,
      ...valuesUnder(`${correctionPath(index)}.`, correction),
    }),
    { ...valuesUnder('', facts), ...valuesUnder('disclosure.', disclosure) },
  );
}

export function readLoanForm(form: FormValues): Mortgage {
  const under = (path: string): FormValues =>
    Object.fromEntries(CORRECTION_FIELDS.map((name) => [name, form[`${path}.${name}`]]));
  const corrections = Array.from({ length: MAX_CORRECTIONS }, (_, index) =>
    under(correctionPath(index)),
  );
  try {
    return validate(mortgage, {
      ...form,
      financed: true,
      disclosure: under('disclosure'),
      corrections: corrections.filter(({ reason, sentOn }) => reason ?? sentOn),
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // yup writes `corrections[0]`, where the form has `corrections.0`.
    const fields = Object.entries(error.fields ?? {}).map(
      ([path, message]) => [path.replace(/\[(\d+)]/, '.$1'), message] as const,
    );
    refuse(error, Object.fromEntries(fields));
  }
}

function SendingFields({ path, what }: { path: string; what: string }): VNode {
  return (
    <>
      <TextField name={`${path}.sentOn`} kind="day" label={`${what} sent on`} />
      <ChoiceField name={`${path}.method`} label={`${what} sent by`} options={SENDING_METHODS} />
      <TextField
        name={`${path}.receivedOn`}
        kind="day"
        label={`${what} received on (only with proof)`}
      />
    </>
  );
}

function CorrectionFields({ index }: { index: number }): VNode {
  const path = correctionPath(index);
  const what = `Correction ${index + 1}`;
  return (
    <>
      <ChoiceField
        name={`${path}.reason`}
        label={`${what}: what changed`}
        options={{ ...CORRECTION_REASONS, '': 'No correction' }}
      />
      <SendingFields path={path} what={what} />
    </>
  );
}

export function LoanForm({ closing }: { closing: GuardedClosing }): VNode {
  const { corrections } = closing.mortgage;
  const { receiveBy, mailBy } = disclosureDeadlines(closing.closingOn);
  const saved = toValues(closing.mortgage);
  const sent = useSentForm(LOAN_FORM);
  // What someone else saved meanwhile fills the blanks, to be checked before a second try.
  const values = isRefusal(sent.refusal, MORTGAGE_CHANGED)
    ? { ...saved, ...sent.values, revision: saved.revision }
    : sent.values;
  const next = corrections.length;
  return (
    <FormContext.Provider value={{ ...sent, values }}>
      <Form name={LOAN_FORM} submitLabel="Save the dates" defaults={saved}>
        <HiddenField name="revision" />
        <TextField name="appliedOn" kind="day" label="Buyer applied on" />
        <TextField name="estimateSentOn" kind="day" label="Loan Estimate sent on" />
        <div>
          <ChoiceField name="lenderWeek" label="You are open" options={LENDER_WEEKS} />
          <CheckboxField name="lenderOpensOnHolidays" label="Also on federal holidays" />
        </div>
        <p class="small muted">
          The buyer must have the Closing Disclosure by {dayInWords(receiveBy)}, so mail or email it
          by {dayInWords(mailBy)}.
        </p>
        <SendingFields path="disclosure" what="Closing Disclosure" />
        {corrections.map((_, index) => (
          <CorrectionFields index={index} />
        ))}
        {next < MAX_CORRECTIONS && (
          <MoreFields
            label="Add a correction"
            names={CORRECTION_FIELDS.map((name) => `${correctionPath(next)}.${name}`)}
          >
            <CorrectionFields index={next} />
          </MoreFields>
        )}
      </Form>
    </FormContext.Provider>
  );
}
