import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { may } from '@open-house/contract/parties/parts';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ReportButton } from '@/features/moderation/report-button';

export function ReportListingButton({ listing }: { listing: ListingDetail }): ReactElement | null {
  const reportAbuse = useWrite(listingsApi.reportAbuse);
  if (!listing.isPublic || may(listing.yourPart, 'manage')) return null;
  return (
    <ReportButton
      noun="listing"
      send={(report) => reportAbuse({ ...report, listingId: listing.id })}
    />
  );
}
