import {
  closingDates,
  type AcceptedOffer,
  type Purchase,
} from '@open-house/contract/closings/closing';
import {
  usualClosingDay,
  usualDaysToClose,
  usualSteps,
} from '@open-house/contract/closings/usual-steps';
import { day } from '@open-house/contract/core/fields';
import { STATE_NAMES } from '@open-house/contract/core/states';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DateLine } from './date-line';
import { FINANCING } from './financing';
import { ShutBanksNotice } from './shut-banks-notice';

export type OfferValues = AcceptedOffer & Partial<Omit<Purchase, keyof AcceptedOffer>>;

interface OfferProps {
  form: Form<OfferValues>;
  state: string;
}

/** Keeps the closing the usual time after acceptance, until the agent chooses its day. */
function useUsualClosing({ control, getValues, setValue }: Form<OfferValues>, state: string): void {
  const acceptedOn = useWatch({ control, name: 'acceptedOn' });
  const offered = useRef(getValues('closingOn'));
  useEffect(() => {
    if (!acceptedOn || !day.isValidSync(acceptedOn)) return;
    if (getValues('closingOn') !== offered.current) return;
    offered.current = usualClosingDay(state, acceptedOn);
    setValue('closingOn', offered.current);
  }, [acceptedOn, state, getValues, setValue]);
}

export function OfferFields({ form, state }: OfferProps): ReactElement {
  useUsualClosing(form, state);
  return (
    <>
      <TextField
        form={form}
        name="price"
        kind="money"
        label="Accepted price"
        placeholder="$"
        next="buyerName"
      />
      <TextField form={form} name="buyerName" kind="words" label="Buyer's name (optional)" />
      <DayField form={form} name="acceptedOn" label="Acceptance date" />
      <DayField
        form={form}
        name="closingOn"
        label="Closing date"
        hint={`Often about ${usualDaysToClose(state)} days later. The contract governs.`}
      />
      <ShutBanksNotice closingOn={useWatch({ control: form.control, name: 'closingOn' })} />
      <ChoiceField form={form} name="financed" {...FINANCING} />
    </>
  );
}

export function UsualSteps({
  form,
  state,
  effect,
}: OfferProps & { effect: string }): ReactElement | null {
  const { acceptedOn, closingOn, financed = true } = useWatch({ control: form.control });
  const dates = { acceptedOn, closingOn };
  if (!STATE_NAMES[state] || !closingDates.isValidSync(dates)) return null;
  const steps = usualSteps(state, { ...dates, financed }).sort((a, b) =>
    a.due.localeCompare(b.due),
  );
  return (
    <Card>
      <Text size="title" heading={2}>
        Usual steps in {STATE_NAMES[state]}
      </Text>
      {steps.map(({ title, due }) => (
        <DateLine key={title} label={title} day={due} />
      ))}
      <DateLine label="Closing" day={closingOn} />
      <Divider />
      <Text size="small" color="muted">
        You can change every step afterward. {effect}
      </Text>
    </Card>
  );
}
