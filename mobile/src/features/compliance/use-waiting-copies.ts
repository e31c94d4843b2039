import type { DeliveredCopy } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { itemsOf, usePagedRead } from '@/api/queries';

/** The documents for one home that the buyer has yet to acknowledge. */
export function useWaitingCopies(listingId: string): DeliveredCopy[] {
  const { data } = usePagedRead(complianceApi.myCopies, { listingId });
  const copies = itemsOf(data);
  return copies.filter(({ status }) => status === 'waiting');
}
