import {
  FEEDBACK_LOCKED,
  isEditableAt,
  NOT_CHECKED_IN,
} from '@open-house/contract/feedback/feedback';
import { useLocalSearchParams } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { useArrival, type Arrival } from '@/features/visits/use-arrival';
import { Card } from '@/ui/card';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';
import { LoadedScreen, Screen } from '@/ui/screen';
import { useNow } from '@/ui/use-now';
import { FEEDBACK_TITLE, FeedbackForm } from './feedback-form';
import { FeedbackSummary } from './feedback-summary';

function VisitFeedback(arrival: Arrival): ReactElement {
  const { doorstep, isCurrent, unsent } = arrival;
  const { newVisitId, visitId } = useLocalSearchParams<{ newVisitId?: string; visitId?: string }>();
  const now = useNow();

  if (isCurrent && !newVisitId && !doorstep?.visit && unsent.length === 0) {
    return (
      <MessageScreen
        title={FEEDBACK_TITLE}
        icon={DoorClosed}
        headline="No visit yet"
        hint={NOT_CHECKED_IN.message}
      />
    );
  }
  if (doorstep?.feedback && !isEditableAt(doorstep.feedback, now)) {
    return (
      <Screen title={FEEDBACK_TITLE}>
        <HomeHeading home={doorstep.event.listing} />
        <Card>
          <FeedbackSummary feedback={doorstep.feedback} />
        </Card>
        <Notice text={FEEDBACK_LOCKED.message} />
      </Screen>
    );
  }
  return <FeedbackForm {...arrival} newVisitId={newVisitId} visitId={visitId} />;
}

export function FeedbackScreen(): ReactElement {
  return (
    <LoadedScreen title={FEEDBACK_TITLE} query={useArrival()}>
      {(arrival) => <VisitFeedback {...arrival} />}
    </LoadedScreen>
  );
}
