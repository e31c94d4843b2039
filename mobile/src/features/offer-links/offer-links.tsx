import {
  OFFER_FORM_DAYS,
  OFFER_FORM_PURPOSE,
  offerLinksApi,
} from '@open-house/contract/offer-links/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { PrivateLinks } from '@/features/private-links/private-links';

export function OfferLinks({ listingId }: { listingId: string }): ReactElement {
  const share = useWrite(offerLinksApi.share);
  return (
    <PrivateLinks
      purpose={OFFER_FORM_PURPOSE}
      subjectId={listingId}
      label="Send an agent the offer form"
      explanation={`For ${OFFER_FORM_DAYS} days they can send an offer and its PDFs, with no account. They see no other offer.`}
      known={{ listingId, audience: 'buyers_agents' }}
      issue={(request) => share({ ...request, listingId })}
    />
  );
}
