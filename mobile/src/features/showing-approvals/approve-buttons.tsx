import { formatMoment } from '@open-house/contract/core/time';
import type { SellersShowing } from '@open-house/contract/showing-approvals/sellers-showing';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/form/choice-field';
import { useNow } from '@/ui/use-now';
import { useApprove } from './use-approve';

export function useComingSlots({ slots, minutes }: SellersShowing): string[] {
  const now = useNow();
  return slots.filter((slot) => showingSpan(slot, minutes).end > now);
}

/** The times that were asked for, with the first choice picked. */
export function ApproveButtons({ request }: { request: SellersShowing }): ReactElement | null {
  const approve = useApprove();
  const slots = useComingSlots(request);
  const [picked, pick] = useState<string>();
  const slot = slots.find((each) => each === picked) ?? slots[0];
  if (!slot) return null;
  const hasChoice = slots.length > 1;
  const inWords = (start: string): string => formatMoment(start, request.listing.timeZone);
  return (
    <>
      {hasChoice && (
        <Choices
          label="Time"
          options={slots.map((each) => [each, inWords(each)] as const)}
          value={slot}
          onChange={pick}
        />
      )}
      <Button
        compact
        label={hasChoice ? 'Approve this time' : `Approve ${inWords(slot)}`}
        onPress={() => approve({ requestId: request.id, slot })}
      />
    </>
  );
}
