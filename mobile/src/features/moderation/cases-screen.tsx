import {
  CASE_STATUSES,
  moderationApi,
  type CaseStatus,
} from '@open-house/contract/moderation/endpoints';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { CaseCard } from './case-card';

const WHEN_EMPTY: Record<CaseStatus, { title: string; hint: string }> = {
  open: { title: 'Nothing to review', hint: 'What people report appears here at once.' },
  hidden: { title: 'Nothing is hidden', hint: 'What you hide can be restored from here.' },
  dismissed: {
    title: 'Nothing dismissed',
    hint: 'What you leave up can still be hidden from here.',
  },
};

export function CasesScreen(): ReactElement {
  const [status, setStatus] = useState<CaseStatus>('open');
  return (
    <ListScreen
      title="Reported content"
      query={usePagedRead(moderationApi.cases, { status })}
      renderItem={(reported) => <CaseCard reported={reported} />}
      empty={<Empty icon={Inbox} {...WHEN_EMPTY[status]} />}
    >
      <Segments label="Status" options={CASE_STATUSES} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
