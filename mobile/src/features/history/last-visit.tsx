import { formatDate } from '@open-house/contract/core/time';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { FeedbackSummary } from '@/features/feedback/feedback-summary';
import { AskHostButton } from '@/features/messages/thread-button';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { FeedbackButton } from './feedback-button';
import { useHistoryOf } from './use-history-of';

/** When the buyer last visited this home, and what they said. */
export function LastVisit({ listingId }: { listingId: string }): ReactElement | null {
  const entries = useHistoryOf(listingId);
  const visited = entries.find(({ visit }) => visit);
  if (!visited) return null;
  const rated = entries.find(({ feedback, event }) => feedback && event?.id === visited.event?.id);
  const day = formatDate(visited.at, visited.listing.timeZone);
  return (
    <Card>
      <IconLine icon={DoorOpen} color="text" text={`You visited on ${day}`} />
      {rated?.feedback && <FeedbackSummary feedback={rated.feedback} />}
      <FeedbackButton entry={rated ?? visited} />
      <AskHostButton visitId={visited.id} />
    </Card>
  );
}
