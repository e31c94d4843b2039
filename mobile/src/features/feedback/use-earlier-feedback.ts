import type { Page } from '@open-house/contract/core/reply';
import type { Opinions } from '@open-house/contract/feedback/feedback';
import { historyApi } from '@open-house/contract/history/endpoints';
import type { HistoryEntry } from '@open-house/contract/history/history-entry';
import type { InfiniteData, Query, QueryCache } from '@tanstack/react-query';
import { useState } from 'react';
import { useConnection } from '@/api/session';
import type { Arrival } from '@/features/visits/use-arrival';
import { SENT_FEEDBACK, type SentFeedback } from '@/outbox/sent-feedback';

interface Subject {
  eventId?: string;
  visitId?: string;
}

interface Copy {
  feedback: Opinions | null | undefined;
  readAt: number;
}

function sentCopy({ state }: Query, { eventId, visitId }: Subject): Copy {
  const sent = state.data as SentFeedback | undefined;
  const isAbout = visitId ? sent?.visitId === visitId : eventId && sent?.eventId === eventId;
  return { feedback: isAbout ? sent : null, readAt: state.dataUpdatedAt };
}

function historyCopy({ state }: Query, { eventId }: Subject): Copy {
  const data = state.data as Page<HistoryEntry> | InfiniteData<Page<HistoryEntry>> | undefined;
  const entries = data && 'pages' in data ? data.pages.flatMap(({ items }) => items) : data?.items;
  const entry = entries?.find(({ event, feedback }) => feedback && event && event.id === eventId);
  return { feedback: entry?.feedback, readAt: state.dataUpdatedAt };
}

function copiesIn(cache: QueryCache, subject: Subject): Copy[] {
  return [
    ...cache.findAll({ queryKey: SENT_FEEDBACK }).map((read) => sentCopy(read, subject)),
    ...cache
      .findAll({ queryKey: [historyApi.mine.path] })
      .map((read) => historyCopy(read, subject)),
  ];
}

/**
 * The feedback that an edit would replace. With no signal it is the newest copy on this device,
 * since the door may last have been read before the feedback was sent, or never.
 */
export function useEarlierFeedback(
  { door, doorstep, readAt, isCurrent }: Arrival,
  visitId?: string,
): Opinions | undefined {
  const { queryClient } = useConnection();
  const eventId = 'eventId' in door ? door.eventId : doorstep?.event.id;
  const [kept] = useState(() => copiesIn(queryClient.getQueryCache(), { eventId, visitId }));
  const [newest] = [{ feedback: doorstep?.feedback, readAt }, ...(isCurrent ? [] : kept)]
    .filter(({ feedback }) => feedback)
    .sort((a, b) => b.readAt - a.readAt);
  return newest?.feedback ?? undefined;
}
