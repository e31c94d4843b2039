import type { Closing } from '@open-house/contract/closings/closing';
import { readMortgageClock } from '@open-house/contract/closings/mortgage-clock';
import { dayInWords } from '@open-house/contract/core/days';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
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
