import { reportsApi } from '@open-house/contract/reports/endpoints';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { ReportLink } from './report-link';

const TITLE = 'Sent reports';

export function SentReportsScreen(): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const reports = usePagedRead(reportsApi.sent, { listingId });
  return (
    <VerifiedOnly title={TITLE}>
      <ListScreen
        title={TITLE}
        wide
        query={reports}
        renderItem={(report) => <ReportLink report={report} />}
        empty={
          <Empty
            icon={FileText}
            title="None sent yet"
            hint="Each report that you send on this home is kept here, as it was sent."
          />
        }
      />
    </VerifiedOnly>
  );
}
