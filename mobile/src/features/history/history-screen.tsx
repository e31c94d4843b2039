import { isEditableAt } from '@open-house/contract/feedback/feedback';
import { historyApi } from '@open-house/contract/history/endpoints';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { FindHomesButton } from '@/features/favorites/find-homes-button';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { HistoryStep, type HistoryStepProps } from './history-step';
import { WaitingVisits } from './waiting-visits';

function OwnStep(step: HistoryStepProps): ReactElement {
  const { event, visit, feedback } = step.entry;
  const now = useNow();
  const takesFeedback = feedback ? isEditableAt(feedback, now) : visit?.hasFeedback === false;
  const action = event && takesFeedback && (
    <Button
      kind="secondary"
      compact
      label={feedback ? 'Edit feedback' : 'Leave feedback'}
      onPress={() => router.push(`/feedback?eventId=${event.id}`)}
    />
  );
  return <HistoryStep {...step} subject="You" action={action} />;
}

export function HistoryScreen(): ReactElement {
  const history = usePagedRead(historyApi.mine, {}, { keepOffline: true });
  const hasVisited = history.data?.pages[0]?.items.some(({ visit }) => visit);
  return (
    <ListScreen
      title="My history"
      gap={0}
      query={history}
      renderItem={(entry, place) => <OwnStep entry={entry} place={place} />}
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
      {hasVisited && <PushPrompt reason="Hear at once if a home that you visited gets an offer." />}
    </ListScreen>
  );
}
