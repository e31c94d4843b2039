import { isRealDay } from '@open-house/contract/core/fields';
import { fromWallClock, toWallClock } from '@open-house/contract/core/wall-clock';
import { describeZone } from '@open-house/contract/events/days';
import { termGroups, type TermField } from '@open-house/contract/offers/term-fields';
import { FINANCING, type Terms } from '@open-house/contract/offers/terms';
import type { VNode } from 'preact';
import { CheckboxField, SelectField, TextField, type FormValues } from '../../pages/form';
import { Section } from '../../pages/parts';
import type { ListingRow } from '../listings/tables';

function Field({ kind, timeZone, ...field }: TermField & { timeZone: string }): VNode {
  if (kind === 'waiver') return <CheckboxField {...field} />;
  if (kind === 'financing')
    return <SelectField {...field} options={{ '': 'Not stated', ...FINANCING }} />;
  if (kind === 'moment') return <TextField {...field} kind={kind} hint={describeZone(timeZone)} />;
  return <TextField {...field} kind={kind === 'day' ? kind : 'decimal'} />;
}

export function TermFields({ listing: { state, timeZone } }: { listing: ListingRow }): VNode {
  return (
    <>
      <TextField name="buyerName" kind="words" label="Buyer's name" />
      {termGroups(state).map(({ title, note, fields }) => (
        <Section title={title}>
          {note && <p class="small muted">{note}</p>}
          {fields.map((field) => (
            <Field {...field} timeZone={timeZone} />
          ))}
        </Section>
      ))}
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

export function toForm(terms: Terms, { timeZone }: ListingRow): FormValues {
  const shown = { ...terms, expiresAt: terms.expiresAt && toWallClock(terms.expiresAt, timeZone) };
  return Object.fromEntries(
    Object.entries(shown).map(([name, value]) => [name, value?.toString()]),
  );
}
