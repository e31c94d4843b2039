import type { ListingBrief } from '@open-house/contract/listings/listing';
import { RECORD_ONLY, termGroups, type TermField } from '@open-house/contract/offers/term-fields';
import { FINANCING } from '@open-house/contract/offers/terms';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { HomeTimeField } from '@/features/events/home-time-field';
import { HomeHeading } from '@/features/listings/home-heading';
import { CallNotice } from '@/features/offer-calls/call-notice';
import { CheckboxField, ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { Pane, Panes } from '@/ui/panes';
import { Text } from '@/ui/text';

const GROUPS_IN_FIRST_PANE = 2;

interface TermInputProps<Values extends FieldValues> {
  form: Form<Values>;
  field: TermField;
  timeZone: string;
}

export function TermInput<Values extends FieldValues>({
  form,
  field: { name, kind, ...words },
  timeZone,
}: TermInputProps<Values>): ReactElement {
  const props = { ...words, form, name: name as Path<Values> };
  switch (kind) {
    case 'money':
      return <TextField {...props} kind="money" placeholder="$" />;
    case 'fee':
      return <TextField {...props} kind="decimal" />;
    case 'day':
      return <DayField {...props} optional />;
    case 'moment':
      return <HomeTimeField {...props} optional timeZone={timeZone} />;
    case 'financing':
      return <ChoiceField {...props} options={FINANCING} optional />;
    case 'waiver':
      return <CheckboxField {...props} />;
  }
}

interface TermFieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  listing: ListingBrief;
  /** The fields that say whose offer it is. */
  children: ReactNode;
}

export function TermFields<Values extends FieldValues>({
  form,
  listing,
  children,
}: TermFieldsProps<Values>): ReactElement {
  const groups = termGroups(listing.state).map(({ title, note, fields }) => (
    <Section key={title} title={title}>
      {note && (
        <Text size="small" color="muted">
          {note}
        </Text>
      )}
      {fields.map((field) => (
        <TermInput key={field.name} form={form} field={field} timeZone={listing.timeZone} />
      ))}
    </Section>
  ));
  return (
    <Panes>
      <Pane>
        <HomeHeading home={listing} />
        <CallNotice listing={listing} />
        <Text color="muted">{RECORD_ONLY} You attach them next.</Text>
        {children}
        {groups.slice(0, GROUPS_IN_FIRST_PANE)}
      </Pane>
      <Pane>{groups.slice(GROUPS_IN_FIRST_PANE)}</Pane>
    </Panes>
  );
}
