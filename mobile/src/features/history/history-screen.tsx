import { historyApi } from '@open-house/contract/history/endpoints';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { FindHomesButton } from '@/features/favorites/find-homes-button';
import { AskHostButton } from '@/features/messages/thread-button';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { ComingUp } from '@/features/rsvps/coming-up';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { FeedbackButton } from './feedback-button';
import { HistoryStep } from './history-step';
import { WaitingVisits } from './waiting-visits';

export function HistoryScreen(): ReactElement {
  const history = usePagedRead(historyApi.mine, {}, { keepOffline: true });
  const hasVisited = history.data?.pages[0]?.items.some(({ visit }) => visit);
  return (
    <ListScreen
      title="My history"
      gap={0}
      query={history}
      renderItem={(entry, place) => (
        <HistoryStep entry={entry} place={place} subject="You">
          <FeedbackButton entry={entry} />
          {entry.kind === 'visit' && <AskHostButton visitId={entry.id} />}
        </HistoryStep>
      )}
      empty={
        <Empty
          icon={Clock}
          title="Your search starts here"
          hint="Visits, RSVPs, showing requests, feedback and favorites will line up here."
          action={<FindHomesButton />}
        />
      }
    >
      <WaitingVisits />
      <ComingUp />
      {hasVisited && <PushPrompt reason="Hear at once if a home that you visited gets an offer." />}
    </ListScreen>
  );
}
