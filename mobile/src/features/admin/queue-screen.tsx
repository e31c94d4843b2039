import { AGENT_STATUSES, type AgentStatus } from '@open-house/contract/agents/agent-profile';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { ApplicationCard } from './application-card';
import { RejectionSheet, type Rejecting } from './rejection-sheet';

export function QueueScreen(): ReactElement {
  const [status, setStatus] = useState<AgentStatus>('pending');
  // Kept out of the list, where a live change would remount the card and lose the typed reason.
  const [rejecting, setRejecting] = useState<Rejecting>();
  const applications = usePagedRead(agentsApi.applications, { status });
  return (
    <>
      <ListScreen
        wide
        title="Verification queue"
        query={applications}
        renderItem={(application) => (
          <ApplicationCard application={application} onReject={() => setRejecting(application)} />
        )}
        empty={
          <Empty
            icon={Inbox}
            title={`No ${status} agents`}
            hint="Applications appear here the moment they come in."
          />
        }
      >
        <Segments label="Status" options={AGENT_STATUSES} value={status} onChange={setStatus} />
      </ListScreen>
      {rejecting && (
        <RejectionSheet application={rejecting} onClose={() => setRejecting(undefined)} />
      )}
    </>
  );
}
