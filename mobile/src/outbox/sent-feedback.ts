// What the server said to feedback from this device. The signal may go before any read has shown it.
import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { QueryClient } from '@tanstack/react-query';
import { OFFLINE_LIFETIME } from '@/api/query-cache';

export const SENT_FEEDBACK = ['sent-feedback'];

/** A typed code's has no `eventId`. */
export type SentFeedback = Feedback & { eventId?: string };

export function keepSentFeedback(
  queryClient: QueryClient,
  door: { eventId: string } | { checkInCode: string },
  feedback: Feedback,
): void {
  const sent: SentFeedback = { ...feedback, ...('eventId' in door && { eventId: door.eventId }) };
  queryClient.setQueryDefaults(SENT_FEEDBACK, {
    meta: { keepOffline: true },
    gcTime: OFFLINE_LIFETIME,
  });
  queryClient.setQueryData([...SENT_FEEDBACK, sent.visitId], sent);
}
