import type { ListingBrief } from '@open-house/contract/listings/listing';
import { describeCall, offerCallsApi } from '@open-house/contract/offer-calls/endpoints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Notice } from '@/ui/notice';

export function CallNotice({
  listing: { id, timeZone },
}: {
  listing: ListingBrief;
}): ReactElement | null {
  const call = useRead(offerCallsApi.get, { listingId: id }).data?.call;
  if (!call) return null;
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={describeCall(call, timeZone)}
      text={call.instructions ?? 'Send them to the listing agent.'}
    />
  );
}
