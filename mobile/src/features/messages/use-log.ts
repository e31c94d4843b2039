import { messagesApi } from '@open-house/contract/messages/endpoints';
import type { Message } from '@open-house/contract/messages/message';
import { focusManager, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { OFFLINE_LIFETIME } from '@/api/query-cache';
import { useConnection, useIsOffline } from '@/api/session';
import { readNewer, type Log } from './read-newer';

interface OpenLog {
  /** Newest first. */
  messages: Message[];
  /** Absent at the start of the thread. */
  loadEarlier?: () => Promise<unknown>;
}

export function useLog(threadId: string | undefined): OpenLog {
  const { call } = useConnection();
  const { data: recent } = useQuery<Log>({
    queryKey: ['recent messages', { threadId }],
    queryFn: threadId
      ? ({ client, queryKey }) =>
          readNewer(client.getQueryData(queryKey), (after) =>
            call(messagesApi.list, { threadId, after }),
          )
      : skipToken,
    meta: { topics: messagesApi.list.topics, keepOffline: true },
    gcTime: OFFLINE_LIFETIME,
  });
  const start = recent?.nextCursor ?? null;
  const earlier = useInfiniteQuery({
    queryKey: ['earlier messages', { threadId, start, revision: recent?.revision }],
    queryFn: threadId
      ? ({ pageParam: cursor }) => call(messagesApi.list, { threadId, cursor })
      : skipToken,
    initialPageParam: start,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: false,
  });
  const hasEarlier = earlier.data ? earlier.hasNextPage : start !== null;
  return {
    messages: [recent, ...(earlier.data?.pages ?? [])].flatMap((page) => page?.items ?? []),
    loadEarlier: hasEarlier ? () => earlier.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Only while the thread is really in front of the person. */
export function useMarkRead(newest: Message | undefined, unread: number): void {
  const { call } = useConnection();
  const isAppInFront = useSyncExternalStore(
    (onChange) => focusManager.subscribe(onChange),
    () => focusManager.isFocused(),
  );
  const isDue = [unread > 0, isAppInFront, useIsFocused(), !useIsOffline()].every(Boolean);
  const { threadId, position } = newest ?? {};
  useEffect(() => {
    // One that fails is sent again when the signal returns, or with the next message.
    if (isDue && threadId && position)
      call(messagesApi.markRead, { threadId, position }).catch(() => {});
  }, [call, isDue, threadId, position]);
}
