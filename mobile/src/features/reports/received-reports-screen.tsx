import { reportsApi } from '@open-house/contract/reports/endpoints';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { YourAgents } from '@/features/listing-people/your-agents';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { ReportLink } from './report-link';

export function ReceivedReportsScreen(): ReactElement {
  return (
    <ListScreen
      title="Reports"
      wide
      query={usePagedRead(reportsApi.received, {})}
      renderItem={(report) => <ReportLink report={report} />}
      empty={
        <Empty
          icon={FileText}
          title="No reports yet"
          hint="Reports from your agent are kept here. Your dashboard shows visits as they happen."
        />
      }
    >
      <YourAgents />
    </ListScreen>
  );
}
