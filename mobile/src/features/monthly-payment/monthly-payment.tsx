import { formatMoney } from '@open-house/contract/core/money';
import type { Listing } from '@open-house/contract/listings/listing';
import { shownTaxesOf } from '@open-house/contract/listings/past-taxes';
import {
  describeLeftOut,
  EXAMPLE_RATE,
  LOAN_YEARS,
  monthlyPayment,
  percentDown,
  usualDownPayment,
  type LoanTerms,
} from '@open-house/contract/monthly-payment/monthly-payment';
import type { ReactElement } from 'react';
import { useUserIfAny } from '@/api/session';
import { SideBySide } from '@/features/listings/side-by-side';
import { TileField } from '@/features/listings/tile-field';
import { Card } from '@/ui/card';
import { TextField } from '@/ui/form/text-field';
import { Column, Divider, Row, Section } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { Text } from '@/ui/text';
import { useLoanForm } from './use-loan-form';

const NO_FIGURE = '—';
const LOAN = 'Principal and interest';

function Cost({ label, amount }: { label: string; amount?: string | null }): ReactElement {
  return (
    <Row wrap gap={0} justify="space-between">
      <Text color="muted">{label}</Text>
      <Text>{amount ? formatMoney(amount) : NO_FIGURE}</Text>
    </Row>
  );
}

/** Its lines stay while a field is being retyped, so that the field does not move. */
function Costs({
  home,
  terms,
  isEdited,
}: {
  home: Listing;
  terms: LoanTerms | null;
  isEdited: boolean;
}): ReactElement {
  const payment = terms && monthlyPayment(home, terms);
  const hasParts = Boolean(shownTaxesOf(home) ?? home.monthlyFees);
  const total = payment ? `${formatMoney(payment.total)} a month` : undefined;
  return (
    <Column gap={1}>
      <Text size="title" color="action" {...useLiveRegion(isEdited && total)}>
        {total ?? NO_FIGURE}
      </Text>
      {hasParts ? (
        <Cost label={LOAN} amount={payment?.principalAndInterest} />
      ) : (
        <Text color="muted">{LOAN}</Text>
      )}
      {shownTaxesOf(home) && <Cost label="Property taxes" amount={payment?.taxes} />}
      {home.monthlyFees && <Cost label="Association fees" amount={payment?.fees} />}
    </Column>
  );
}

function Calculator({ home, downPayment }: { home: Listing; downPayment: string }): ReactElement {
  const { form, terms } = useLoanForm(downPayment);
  return (
    <Card role="group" aria-label="Monthly payment">
      <Costs home={home} terms={terms} isEdited={form.formState.isDirty} />
      <Divider />
      <SideBySide>
        <TextField
          form={form}
          name="downPayment"
          kind="money"
          label="Down payment"
          hint={terms ? `${percentDown(home.price, terms.downPayment)}% of the price` : undefined}
          next="rate"
        />
        <TextField
          form={form}
          name="rate"
          kind="decimal"
          label="Rate (%)"
          hint={terms?.rate === EXAMPLE_RATE ? 'An example' : undefined}
          next="submit"
        />
      </SideBySide>
      <TileField
        form={form}
        name="years"
        label="Years to repay"
        tiles={LOAN_YEARS.map((years) => [years, String(years)])}
      />
      <Text size="small" color="muted">
        An estimate, not a loan offer.
        {terms && ` It leaves out ${describeLeftOut(home, terms)}.`} What you type stays on this
        device.
      </Text>
    </Card>
  );
}

export function MonthlyPayment({ home }: { home: Listing }): ReactElement {
  const downPayment = useUserIfAny()?.buyerProfile?.downPayment ?? usualDownPayment(home.price);
  return (
    <Section title="Monthly payment">
      <Calculator key={downPayment} home={home} downPayment={downPayment} />
    </Section>
  );
}
