import { reportsApi } from '@open-house/contract/reports/endpoints';
import type { ReportContent } from '@open-house/contract/reports/report';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { PagedItems } from '@/ui/paged-items';
import { NoVisitors } from './report-body';

export function PreviewVisitors({ report }: { report: ReportContent }): ReactElement {
  const { listing, from, to } = report;
  return (
    <PagedItems
      query={usePagedRead(reportsApi.previewVisitors, { listingId: listing.id, from, to })}
      renderItem={(visitor) => <AttendeeCard attendee={visitor} timeZone={listing.timeZone} />}
      empty={<NoVisitors />}
    />
  );
}
