import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { WaitingProposalCard } from '@/features/proposals/waiting-proposal-card';
import { PagedItems } from '@/ui/paged-items';
import { PagedList } from '@/ui/paged-list';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { TwoListsScreen } from '@/ui/two-lists-screen';
import { RequestCard } from './request-card';

const TITLE = 'Requests';
const GROUP_NAME = { size: 'small', bold: true, color: 'muted', heading: 3 } as const;

function Waiting(): ReactElement {
  const proposals = usePagedRead(proposalsApi.inbox, {});
  return (
    <PagedList
      query={usePagedRead(showingsApi.inbox, { box: 'waiting' })}
      renderItem={(request) => <RequestCard request={request} />}
      empty={
        <Empty
          icon={Inbox}
          title="No showing requests"
          hint="When a buyer asks to see one of your homes, it appears here at once."
        />
      }
    >
      {Boolean(proposals.data?.pages[0]?.items.length) && (
        <>
          <Text {...GROUP_NAME}>Open house proposals</Text>
          <PagedItems
            query={proposals}
            first={3}
            renderItem={(proposal) => <WaitingProposalCard proposal={proposal} />}
          />
          <Text {...GROUP_NAME}>Showing requests</Text>
        </>
      )}
    </PagedList>
  );
}

function Answered(): ReactElement {
  return (
    <PagedList
      query={usePagedRead(showingsApi.inbox, { box: 'answered' })}
      renderItem={(request) => <RequestCard request={request} />}
      empty={
        <Empty
          icon={Inbox}
          title="Nothing answered yet"
          hint="Requests move here once you confirm, decline or suggest another time."
        />
      }
    />
  );
}

export function RequestsScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE} orAssistant>
      <TwoListsScreen title={TITLE} lists={{ Waiting: <Waiting />, Answered: <Answered /> }} />
    </VerifiedOnly>
  );
}
