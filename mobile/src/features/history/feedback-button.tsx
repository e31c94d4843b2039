import { isEditableAt } from '@open-house/contract/feedback/feedback';
import type { HistoryEntry } from '@open-house/contract/history/history-entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';

/** Draws nothing unless the entry is a visit with no feedback, or feedback that can be edited. */
export function FeedbackButton({ entry }: { entry: HistoryEntry }): ReactElement | null {
  const { event, visit, feedback } = entry;
  const now = useNow();
  const takesFeedback = feedback ? isEditableAt(feedback, now) : visit?.hasFeedback === false;
  if (!event || !takesFeedback) return null;
  return (
    <Button
      kind="secondary"
      compact
      label={feedback ? 'Edit feedback' : 'Leave feedback'}
      onPress={() => router.push(`/feedback?eventId=${event.id}`)}
    />
  );
}
