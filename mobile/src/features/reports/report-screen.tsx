import { reportsApi } from '@open-house/contract/reports/endpoints';
import { formatPeriod } from '@open-house/contract/reports/report';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useDownload } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { ReportLinks } from '@/features/report-links/report-links';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { LoadedScreen } from '@/ui/screen';
import { AgentNote } from './agent-note';
import { NoVisitors, ReportBody } from './report-body';

export function ReportScreen({ title }: { title: string }): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const reportQuery = useRead(reportsApi.get, { reportId });
  const visitors = usePagedRead(reportsApi.visitors, { reportId });
  const sharePdf = useDownload(reportsApi.pdf);
  const isAgent = useUser().role === 'agent';
  return (
    <LoadedScreen title={title} wide query={reportQuery}>
      {(report) => (
        <ListScreen
          title={title}
          wide
          footer={
            <Button label="Share as PDF" icon={Share} onPress={() => sharePdf({ reportId })} />
          }
          query={visitors}
          renderItem={(visitor) => (
            <AttendeeCard
              attendee={visitor}
              timeZone={report.listing.timeZone}
              mayAnnotate={isAgent}
            />
          )}
          empty={<NoVisitors {...report} />}
        >
          <HomeHeading home={report.listing} detail={formatPeriod(report)} />
          {isAgent && <ReportLinks id={report.listingId} listedBy={report.listedBy} />}
          <AgentNote {...report} />
          <ReportBody report={report} />
        </ListScreen>
      )}
    </LoadedScreen>
  );
}
