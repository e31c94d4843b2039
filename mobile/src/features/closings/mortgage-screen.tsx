import type { Closing } from '@open-house/contract/closings/closing';
import {
  CORRECTION_REASONS,
  LENDER_WEEKS,
  MAX_CORRECTIONS,
  SENDING_METHODS,
  type Mortgage,
} from '@open-house/contract/closings/mortgage';
import type { LenderForm } from '@open-house/contract/closings/mortgage-clock';
import { dayInWords } from '@open-house/contract/core/days';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CheckboxField, ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import type { Form } from '@/ui/form/use-form';
import { Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FINANCING } from './financing';
import { useMortgageForm } from './use-mortgage-form';
import { RouteClosing } from './route-closing';

interface PartProps {
  form: Form<Mortgage>;
}

function SendingFields({
  form,
  path,
  what,
}: PartProps & { path: 'disclosure' | `corrections.${number}`; what: string }): ReactElement {
  const { sentOn, receivedOn } = useWatch({ control: form.control, name: path }) ?? {};
  return (
    <>
      <DayField optional form={form} name={`${path}.sentOn`} label={`${what} sent on`} />
      {(sentOn ?? receivedOn) && (
        <>
          <ChoiceField
            form={form}
            name={`${path}.method`}
            label={`${what} sent by`}
            options={SENDING_METHODS}
          />
          <DayField
            optional
            form={form}
            name={`${path}.receivedOn`}
            label={`${what} received on (optional)`}
            hint="Only with proof. Otherwise, what is not handed over counts as received after 3 business days."
          />
        </>
      )}
    </>
  );
}

function Corrections({ form }: PartProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'corrections' });
  return (
    <Section title="Corrections">
      <Text size="small" color="muted">
        Only an inaccurate APR, a changed loan product or an added prepayment penalty restarts the
        wait. The lender judges the APR.
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <ChoiceField
            form={form}
            name={`corrections.${index}.reason`}
            label="What changed"
            options={CORRECTION_REASONS}
          />
          <SendingFields form={form} path={`corrections.${index}`} what="Correction" />
          <Button
            kind="quiet"
            compact
            label="Remove this correction"
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CORRECTIONS && (
        <Button
          kind="secondary"
          icon={Plus}
          label="Add a correction"
          onPress={() => append({ reason: 'apr' })}
        />
      )}
    </Section>
  );
}

function EstimateFields({ form }: PartProps): ReactElement {
  const appliedOn = useWatch({ control: form.control, name: 'appliedOn' });
  return (
    <>
      <Section title="Loan Estimate" />
      <DayField optional form={form} name="appliedOn" label="Buyer applied on" />
      <DayField optional form={form} name="estimateSentOn" label="Estimate sent on" />
      {appliedOn && (
        <Column gap={1}>
          <ChoiceField
            form={form}
            name="lenderWeek"
            label="The lender is open"
            options={LENDER_WEEKS}
          />
          <CheckboxField
            form={form}
            name="lenderOpensOnHolidays"
            label="Also on federal holidays"
          />
        </Column>
      )}
    </>
  );
}

function MortgageForm({ title, closing }: { title: string; closing: Closing }): ReactElement {
  // A tick on the timeline names the form that was sent.
  const { sent } = useLocalSearchParams<{ sent?: LenderForm }>();
  const form = useMortgageForm(closing, sent);
  const financed = useWatch({ control: form.control, name: 'financed' });
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [financed, clearErrors]);
  return (
    <FormScreen title={title} form={form} submitLabel="Save">
      <HomeHeading home={closing.listing} detail={`Closing ${dayInWords(closing.closingOn)}`} />
      {!sent && <ChoiceField form={form} name="financed" {...FINANCING} />}
      {financed && (
        <>
          {sent !== 'closing_disclosure' && <EstimateFields form={form} />}
          <Section title="Closing Disclosure" />
          <SendingFields form={form} path="disclosure" what="Disclosure" />
          <Corrections form={form} />
        </>
      )}
    </FormScreen>
  );
}

export function MortgageScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title} orAssistant>
      <RouteClosing title={title}>
        {(closing) => <MortgageForm title={title} closing={closing} />}
      </RouteClosing>
    </VerifiedOnly>
  );
}
