import { LISTING_TOPICS, type Topic } from '@open-house/contract/core/live';
import type { Page } from '@open-house/contract/core/reply';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { listingOf, listingOfRead } from './listing-of';
import { finishReads, refetchWhere, refresh } from './query-cache';
import { renewPages, type Row } from './renew-pages';

type List = InfiniteData<Page<Row>, string | null>;

/** For each list that is being renewed, the listings that have changed since that began. */
const waitingChanges = new WeakMap<Query, Set<string>>();

/** False if reading some of the pages could not bring the list up to date. */
async function renewSomePages(
  queryClient: QueryClient,
  list: Query,
  listingIds: string[],
): Promise<boolean> {
  const { state, meta } = list;
  if (!meta?.readPage || !state.data || state.isInvalidated || state.fetchStatus !== 'idle')
    return false;

  function mayHaveChanged(row: Row): boolean {
    const listingId = listingOf(row);
    return !listingId || listingIds.includes(listingId);
  }
  const renewing = renewPages((state.data as List).pages, mayHaveChanged, meta.readPage);
  const pages = await renewing.catch(() => null);
  if (!pages || list.state !== state) return false;

  const pageParams = pages.map((_, index) => pages[index - 1]?.nextCursor ?? null);
  queryClient.setQueryData<List>(list.queryKey, { pages, pageParams });
  return true;
}

async function renewList(queryClient: QueryClient, list: Query, listingId: string): Promise<void> {
  if (waitingChanges.get(list)?.add(listingId)) return;
  const waiting = new Set([listingId]);
  const isThisList = (query: Query): boolean => query === list;
  waitingChanges.set(list, waiting);
  while (waiting.size > 0) {
    await finishReads(queryClient, isThisList);
    const listingIds = [...waiting];
    waiting.clear();
    if (!(await renewSomePages(queryClient, list, listingIds)))
      await refetchWhere(queryClient, isThisList);
  }
  waitingChanges.delete(list);
}

/** Refetches what a live hint may have changed. Whatever it cannot rule out, it refetches. */
export async function followHint(
  queryClient: QueryClient,
  { topic, id }: { topic: Topic; id?: string },
): Promise<void> {
  if (!id || !LISTING_TOPICS.includes(topic)) return refresh(queryClient, [topic]);

  const affected = queryClient
    .getQueryCache()
    .getAll()
    .filter(({ meta }) => meta?.topics?.includes(topic))
    .filter((query) => (listingOfRead(queryClient, query) ?? id) === id);
  const lists = affected.filter((query) => query.meta?.readPage && query.isActive());
  await Promise.all([
    refetchWhere(queryClient, (query) => affected.includes(query) && !lists.includes(query)),
    ...lists.map((list) => renewList(queryClient, list, id)),
  ]);
}
