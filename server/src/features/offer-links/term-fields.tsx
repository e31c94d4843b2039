import { isRealDay } from '@open-house/contract/core/fields';
import { formatMoney } from '@open-house/contract/core/money';
import { fromWallClock, toWallClock } from '@open-house/contract/core/wall-clock';
import { describeZone } from '@open-house/contract/events/days';
import { termGroups, type TermField } from '@open-house/contract/offers/term-fields';
import { FINANCING, type Terms } from '@open-house/contract/offers/terms';
import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import {
  CheckboxField,
  FormContext,
  MoreFields,
  SelectField,
  TextField,
  type FormValues,
} from '../../pages/form';
import { Section } from '../../pages/parts';
import type { ListingRow } from '../listings/tables';

function Field({ kind, timeZone, ...field }: TermField & { timeZone: string }): VNode {
  if (kind === 'waiver') return <CheckboxField {...field} />;
  if (kind === 'financing')
    return <SelectField {...field} options={{ '': 'Not stated', ...FINANCING }} />;
  if (kind === 'moment') return <TextField {...field} kind={kind} hint={describeZone(timeZone)} />;
  return <TextField {...field} kind={kind === 'day' ? kind : 'decimal'} />;
}

/** Only the first group has a field that is needed, so the others stay folded while blank. */
export function TermFields({ listing: { state, timeZone } }: { listing: ListingRow }): VNode {
  const { values } = useContext(FormContext);
  const [first, ...others] = termGroups(state);
  const draw = (field: TermField): VNode => <Field {...field} timeZone={timeZone} />;
  return (
    <>
      <TextField name="buyerName" kind="words" label="Buyer's name" />
      <Section title={first.title}>
        <p class="small muted">{first.note}</p>
        {first.fields.map(draw)}
      </Section>
      <div>
        {others.map(({ title, fields }) => (
          <MoreFields
            label={title}
            names={fields.map(({ name }) => name)}
            startsOpen={fields.some(({ name }) => values[name])}
          >
            {fields.map(draw)}
          </MoreFields>
        ))}
      </div>
    </>
  );
}

/** A browser sends the expiry as the home's clocks read it. */
export function fromForm(form: FormValues, { timeZone }: ListingRow): FormValues {
  const { expiresAt = '' } = form;
  const isReading =
    /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(expiresAt) && isRealDay(expiresAt.slice(0, 10));
  return isReading ? { ...form, expiresAt: fromWallClock(expiresAt, timeZone) } : form;
}

export function toForm(terms: Terms, { state, timeZone }: ListingRow): FormValues {
  const shown = { ...terms, expiresAt: terms.expiresAt && toWallClock(terms.expiresAt, timeZone) };
  const values = Object.fromEntries(
    Object.entries(shown).map(([name, value]) => [name, value?.toString()]),
  );
  for (const { name, kind } of termGroups(state).flatMap(({ fields }) => fields)) {
    const value = values[name];
    if (kind === 'money' && value) values[name] = formatMoney(value);
  }
  return values;
}
