import type { Endpoint } from '@open-house/contract/core/endpoint';
import {
  isRefusal,
  isTemporary,
  NOT_ALLOWED,
  NOT_FOUND,
  VERIFICATION_REQUIRED,
} from '@open-house/contract/core/errors';
import type { Topic } from '@open-house/contract/core/live';
import { DAY } from '@open-house/contract/core/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { Storage } from '@/device/storage';
import type { ReadPage } from './renew-pages';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Pick<Endpoint, 'topics' | 'spansListings'> & {
      keepOffline?: boolean;
      readPage?: ReadPage;
    };
  }
}

export const OFFLINE_LIFETIME = 14 * DAY;

// Replies saved by an earlier release lack fields that the screens now read.
const REPLY_FORMAT = '2';

// The outbox shares this storage, and must always find room in it.
const MAX_KEPT_CHARACTERS = 1_000_000;

const ACCESS_ENDED = [NOT_ALLOWED, NOT_FOUND, VERIFICATION_REQUIRED];

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    // An earlier reply outlasts a lost signal, but not a loss of access.
    onError(error, query) {
      if (ACCESS_ENDED.some((reason) => isRefusal(error, reason)))
        query.setState({ data: undefined });
    },
  });
  // Always try: the phone's own idea of being online is wrong just where the signal is weak.
  const always = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ queryCache, defaultOptions: { queries: always, mutations: always } });
}

/** A read on show whose refresh failed, in a way that another try may mend. */
export function isOutOfDate(query: Query): boolean {
  return query.state.data !== undefined && isTemporary(query.state.error) && query.isActive();
}

type QueryTest = (query: Query) => boolean;

/**
 * A read that is under way may predate a change. Waiting for it, where cancelling would restart it,
 * lets a screen keep up under a steady stream of hints.
 */
export function finishReads(queryClient: QueryClient, predicate: QueryTest): Promise<void> {
  return queryClient.refetchQueries(
    { predicate, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

export async function refetchWhere(queryClient: QueryClient, predicate: QueryTest): Promise<void> {
  await finishReads(queryClient, predicate);
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

/** Refetches what depends on these topics, or everything. */
export function refresh(queryClient: QueryClient, topics?: readonly Topic[]): Promise<void> {
  return refetchWhere(
    queryClient,
    ({ meta }) => !topics || topics.some((topic) => meta?.topics?.includes(topic)),
  );
}

function serializeNewest(cache: PersistedClient): string {
  let room = MAX_KEPT_CHARACTERS;
  const queries = [...cache.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Restores the queries marked `keepOffline`, then keeps saving them until told to stop. */
export async function keepOnDisk(
  queryClient: QueryClient,
  storage: Storage,
  key: string,
): Promise<() => void> {
  let isStopped = false;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: OFFLINE_LIFETIME,
    buster: REPLY_FORMAT,
    persister: createAsyncStoragePersister({
      key,
      throttleTime: 250,
      serialize: serializeNewest,
      storage: {
        getItem: () => storage.getItem(key),
        removeItem: () => storage.removeItem(key),
        // A throttled save could otherwise land after signing out has erased the key.
        setItem: (_, value) => isStopped || storage.setItem(key, value),
      },
    }),
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_LIFETIME } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keepOffline === true && state.data !== undefined,
    },
  });
  // A cache that cannot be read is discarded, and refills from the server.
  await restored.catch(() => {});
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
