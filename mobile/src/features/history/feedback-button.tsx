import { isEditableAt } from '@open-house/contract/feedback/feedback';
import type { HistoryEntry } from '@open-house/contract/history/history-entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';
import { LeaveFeedbackButton } from './leave-feedback-button';

/** Draws nothing unless the entry is a visit with no feedback, or feedback that can be edited. */
export function FeedbackButton({ entry }: { entry: HistoryEntry }): ReactElement | null {
  const { event, visit, feedback } = entry;
  const now = useNow();
  if (!event) return null;
  if (visit?.hasFeedback === false)
    return <LeaveFeedbackButton kind="secondary" visitId={entry.id} door={{ eventId: event.id }} />;
  if (!feedback || !isEditableAt(feedback, now)) return null;
  return (
    <Button
      kind="secondary"
      compact
      label="Edit feedback"
      onPress={() => router.push(`/feedback?eventId=${event.id}`)}
    />
  );
}
