import type { Closing } from '@open-house/contract/closings/closing';
import { CORRECTION_REASONS, type Sending } from '@open-house/contract/closings/mortgage';
import {
  disclosureDeadlines,
  estimateDueOn,
  readMortgageClock,
  receiptOf,
} from '@open-house/contract/closings/mortgage-clock';
import { dayInWords, type Day } from '@open-house/contract/core/days';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Divider, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToday } from './use-today';

export function RiskNotice({
  closing,
  offersMove,
}: {
  closing: Closing;
  offersMove?: boolean;
}): ReactElement | null {
  const { id, listing, mortgage, closingOn } = closing;
  const { risk, earliestClosing } = readMortgageClock(mortgage, closingOn, useToday(listing));
  if (!risk) return null;
  return (
    <Notice
      tone="warning"
      title="Closing is at risk"
      text={risk}
      action={
        offersMove && (
          <Button
            compact
            label={`Move to ${dayInWords(earliestClosing)}`}
            onPress={() => router.push(`/closings/${id}/move?to=${earliestClosing}`)}
          />
        )
      }
    />
  );
}

function DateLine({ label, day }: { label: string; day: Day | null | undefined }): ReactElement {
  return (
    <Row accessible role="group" aria-label={label} align="flex-start">
      <Text size="small" color="muted" grow>
        {label}
      </Text>
      <Text size="small" bold={Boolean(day)} color={day ? 'text' : 'muted'}>
        {day ? dayInWords(day) : 'Not recorded'}
      </Text>
    </Row>
  );
}

function SendingLines({ sending }: { sending: Sending }): ReactElement {
  return (
    <>
      <DateLine label="Sent" day={sending.sentOn} />
      {sending.sentOn && <DateLine label="Counts as received" day={receiptOf(sending)} />}
    </>
  );
}

function ClockCard({
  closing: { listing, mortgage, closingOn },
}: {
  closing: Closing;
}): ReactElement {
  const { appliedOn, estimateSentOn, disclosure, corrections } = mortgage;
  const { receiveBy, mailBy } = disclosureDeadlines(closingOn);
  const { earliestClosing, isAllSent } = readMortgageClock(mortgage, closingOn, useToday(listing));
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
      <Notice
        title={`Earliest lawful closing: ${dayInWords(earliestClosing)}`}
        text={
          isAllSent
            ? 'By the dates recorded here. The lender has the last word.'
            : 'If the buyer is handed what is missing today.'
        }
      />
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
  if (!financed && !canEdit) return null;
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
