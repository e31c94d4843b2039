import { reportsApi } from '@open-house/contract/reports/endpoints';
import type { ReportContent } from '@open-house/contract/reports/report';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { Button } from '@/ui/button';
import { Loaded } from '@/ui/states';
import { NoVisitors } from './report-body';

export function PreviewVisitors({ report }: { report: ReportContent }): ReactElement {
  const { listing, from, to, summary } = report;
  const visitors = usePagedRead(reportsApi.previewVisitors, { listingId: listing.id, from, to });
  if (summary.visits === 0) return <NoVisitors />;
  return (
    <>
      <Loaded query={visitors}>
        {({ pages }) =>
          pages
            .flatMap(({ items }) => items)
            .map((one) => <AttendeeCard key={one.id} attendee={one} timeZone={listing.timeZone} />)
        }
      </Loaded>
      {visitors.hasNextPage && (
        <Button kind="quiet" label="Show more visitors" onPress={() => visitors.fetchNextPage()} />
      )}
    </>
  );
}
