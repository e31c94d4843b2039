import { OFFER_STATUSES, toneOf, type OfferStatus } from '@open-house/contract/offers/status';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

export function OfferStatusBadge({ status }: { status: OfferStatus }): ReactElement {
  return <Badge label={OFFER_STATUSES[status]} tone={toneOf(status)} />;
}
