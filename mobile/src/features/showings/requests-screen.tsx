import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { WaitingProposalCard } from '@/features/proposals/waiting-proposal-card';
import { Section } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { PagedItems } from '@/ui/paged-items';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { RequestCard } from './request-card';

const TITLE = 'Requests';

const BOXES = { waiting: 'Waiting', answered: 'Answered' };
type Box = keyof typeof BOXES;

const EMPTY: Record<Box, { title: string; hint: string }> = {
  waiting: {
    title: 'No showing requests',
    hint: 'When a buyer asks to see one of your homes, it appears here at once.',
  },
  answered: {
    title: 'Nothing answered yet',
    hint: 'Requests move here once you confirm, decline or suggest another time.',
  },
};

function RequestsInbox(): ReactElement {
  const [box, setBox] = useState<Box>('waiting');
  const requests = usePagedRead(showingsApi.inbox, { box });
  const proposals = usePagedRead(proposalsApi.inbox, {});
  const showsProposals = box === 'waiting' && Boolean(proposals.data?.pages[0]?.items.length);
  return (
    <ListScreen
      title={TITLE}
      query={requests}
      renderItem={(request) => <RequestCard request={request} />}
      empty={<Empty icon={Inbox} {...EMPTY[box]} />}
    >
      <Segments label="Show" options={BOXES} value={box} onChange={setBox} />
      {showsProposals && (
        <>
          <Section title="Open house proposals">
            <PagedItems
              query={proposals}
              renderItem={(proposal) => <WaitingProposalCard proposal={proposal} />}
            />
          </Section>
          <Section title="Showing requests" />
        </>
      )}
    </ListScreen>
  );
}

export function RequestsScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <RequestsInbox />
    </VerifiedOnly>
  );
}
