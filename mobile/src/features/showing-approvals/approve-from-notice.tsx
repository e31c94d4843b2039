import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { ApproveButtons } from './approve-buttons';

/** Offers the request's times as they now stand, for as long as it waits for an answer. */
export function ApproveFromNotice({
  listingId,
  requestId,
}: {
  listingId: string;
  requestId: string;
}): ReactElement | null {
  const showings = useRead(showingApprovalsApi.list, { listingId }).data?.items;
  const request = showings?.find(({ id }) => id === requestId);
  return request?.mayAnswer ? <ApproveButtons request={request} /> : null;
}
