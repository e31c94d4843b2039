import { formatMoment } from '@open-house/contract/core/time';
import type { SellersShowing } from '@open-house/contract/showing-approvals/sellers-showing';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';
import { useApprove } from './use-approve';

export function useComingSlots({ slots, minutes }: SellersShowing): string[] {
  const now = useNow();
  return slots.filter((slot) => showingSpan(slot, minutes).end > now);
}

export function ApproveButtons({ request }: { request: SellersShowing }): ReactElement[] {
  const approve = useApprove();
  return useComingSlots(request).map((slot) => (
    <Button
      key={slot}
      compact
      label={`Approve ${formatMoment(slot, request.listing.timeZone)}`}
      onPress={() => approve({ requestId: request.id, slot })}
    />
  ));
}
