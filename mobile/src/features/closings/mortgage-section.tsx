import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { CORRECTION_REASONS, type Sending } from '@open-house/contract/closings/mortgage';
import {
  disclosureDeadlines,
  estimateDueOn,
  readMortgageClock,
  receiptOf,
} from '@open-house/contract/closings/mortgage-clock';
import { dayInWords } from '@open-house/contract/core/days';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Divider, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DateLine } from './date-line';
import { useToday } from './use-today';

function SendingLines({ sending }: { sending: Sending }): ReactElement {
  return (
    <>
      <DateLine label="Sent" day={sending.sentOn} />
      {sending.sentOn && <DateLine label="Counts as received" day={receiptOf(sending)} />}
    </>
  );
}

function EarliestClosing({ closing }: { closing: Closing }): ReactElement {
  const { listing, mortgage, closingOn } = closing;
  const { earliestClosing, isAllSent } = readMortgageClock(mortgage, closingOn, useToday(listing));
  return (
    <Column gap={0}>
      <Text bold>Earliest lawful closing</Text>
      <Text size="title">{dayInWords(earliestClosing)}</Text>
      <Text size="small" color="muted">
        {isAllSent
          ? 'By the dates recorded here. The lender has the last word.'
          : 'If the buyer is handed what is missing today.'}
      </Text>
    </Column>
  );
}

function ClockCard({ closing }: { closing: Closing }): ReactElement {
  const { mortgage, closingOn } = closing;
  const { appliedOn, estimateSentOn, disclosure, corrections } = mortgage;
  const { receiveBy, mailBy } = disclosureDeadlines(closingOn);
  const estimateDue = appliedOn && estimateDueOn(appliedOn, mortgage);
  const wasLate = estimateDue && estimateSentOn && estimateSentOn > estimateDue;
  return (
    <Card>
      <Text bold>Loan Estimate</Text>
      <DateLine label="Buyer applied" day={appliedOn} />
      {estimateDue && <DateLine label="Due from the lender" day={estimateDue} />}
      <DateLine label={wasLate ? 'Sent late' : 'Sent'} day={estimateSentOn} />
      <Divider />
      <Text bold>Closing Disclosure</Text>
      <DateLine label="Last day to mail or email" day={mailBy} />
      <DateLine label="Last day to receive" day={receiveBy} />
      <SendingLines sending={disclosure} />
      {corrections.map((correction, index) => (
        <Fragment key={index}>
          <Divider />
          <Text bold>Correction: {CORRECTION_REASONS[correction.reason]}</Text>
          <SendingLines sending={correction} />
        </Fragment>
      ))}
      {isUnderWay(closing) && (
        <>
          <Divider />
          <EarliestClosing closing={closing} />
        </>
      )}
    </Card>
  );
}

export function MortgageSection({
  closing,
  canEdit,
}: {
  closing: Closing;
  canEdit: boolean;
}): ReactElement | null {
  const { financed } = closing.mortgage;
  if (!canEdit && (!financed || closing.status === 'fell_through')) return null;
  return (
    <Section
      title="Mortgage clock"
      action={
        canEdit && (
          <Button
            kind="quiet"
            compact
            label="Update"
            onPress={() => router.push(`/closings/${closing.id}/mortgage`)}
          />
        )
      }
    >
      {financed ? (
        <ClockCard closing={closing} />
      ) : (
        <Text color="muted">A cash sale has no federal waiting periods.</Text>
      )}
    </Section>
  );
}
