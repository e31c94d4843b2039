import { isTemporary } from '@open-house/contract/core/errors';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { OFFLINE_LIFETIME } from '@/api/query-cache';
import { useConnection, useObserved } from '@/api/session';
import {
  awaitsCheckIn,
  threadIdOf,
  type Destination,
  type Opening,
} from '@/outbox/queued-messages';
import { NEW_THREAD } from './thread-button';

export interface RouteThread {
  /** Unknown until the server has been asked, which messages need not wait for. */
  threadId: string | undefined;
  to: Destination;
  isMeant: (other: Destination) => boolean;
  /** Why there is no such thread. */
  refusal: Error | null;
}

export function useRouteThread(): RouteThread {
  const { call, outbox } = useConnection();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const params = useLocalSearchParams<Record<string, string>>();
  const { buyerId, listingId, agentId, visitId } = params;
  const opening = { with: params.with, buyerId, listingId, agentId, visitId } as Opening;
  const threadId = params.threadId === NEW_THREAD ? undefined : params.threadId;
  const isTooSoon = awaitsCheckIn(opening, useObserved(outbox.entries));

  const { data, error, isFetching } = useQuery({
    queryKey: ['thread id', opening],
    queryFn: threadId || isTooSoon ? skipToken : () => threadIdOf(call, opening),
    meta: { keepOffline: true },
    gcTime: OFFLINE_LIFETIME,
  });
  const refusal = threadId || isTemporary(error) ? null : error;
  // An id from last time may be a former agent's, so it serves only when no answer comes.
  const found = isFetching || refusal ? undefined : data;
  useEffect(() => {
    if (!threadId && found) navigation.setParams({ threadId: found });
  }, [navigation, threadId, found]);

  return {
    threadId,
    refusal,
    to: threadId ? { threadId } : opening,
    isMeant: (other) =>
      'threadId' in other
        ? other.threadId === threadId
        : JSON.stringify(other) === JSON.stringify(opening),
  };
}
