import { isInForce } from '@open-house/contract/buyer-agreements/agreement';
import { dayInWords, type Day } from '@open-house/contract/core/days';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useAgreements } from './use-agreements';

/** For an agent who takes a client to a showing that day. It has no place at an open house. */
export function AgreementWarning({
  buyerId,
  day,
}: {
  buyerId: string;
  day: Day;
}): ReactElement | null {
  const agreements = useAgreements(buyerId).data?.agreements;
  if (!agreements || agreements.some((agreement) => isInForce(agreement, day))) return null;
  return (
    <Notice
      tone="warning"
      title={`No buyer agreement on ${dayInWords(day)}`}
      text="You need a written one before you tour a home with a client."
      action={
        <Button
          kind="secondary"
          compact
          label="Record one"
          onPress={() => router.push(`/agreements?buyerId=${buyerId}`)}
        />
      }
    />
  );
}
