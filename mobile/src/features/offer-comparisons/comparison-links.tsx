import {
  COMPARISON_LINK_DAYS,
  COMPARISON_PURPOSE,
  offerComparisonsApi,
} from '@open-house/contract/offer-comparisons/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { PrivateLinks } from '@/features/private-links/private-links';

export function ComparisonLinks({ listingId }: { listingId: string }): ReactElement {
  const share = useWrite(offerComparisonsApi.share);
  return (
    <PrivateLinks
      purpose={COMPARISON_PURPOSE}
      subjectId={listingId}
      label="Send a seller the offers"
      explanation={`For ${COMPARISON_LINK_DAYS} days it shows every offer, the payoff and the net, with no account. Send it only to a seller or their attorney.`}
      known={{ listingId, audience: 'sellers' }}
      issue={(request) => share({ ...request, listingId })}
    />
  );
}
