import { LISTING_STATUSES, type ListingStatus } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const TONES: Record<ListingStatus, Tone> = {
  draft: 'neutral',
  active: 'positive',
  under_offer: 'warning',
  closed: 'neutral',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: ListingStatus }): ReactElement {
  return <Badge label={LISTING_STATUSES[status]} tone={TONES[status]} />;
}
