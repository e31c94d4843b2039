import type { Call } from '@open-house/contract/core/client';
import type { Args, Endpoint, Output } from '@open-house/contract/core/endpoint';
import type { Page } from '@open-house/contract/core/reply';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { OFFLINE_LIFETIME } from './query-cache';
import { useConnection } from './session';

interface ReadOptions {
  /** Saves the reply on the device, so that it shows with no signal. */
  keepOffline?: boolean;
  /** Shows the last reply while one for new arguments loads. */
  keepPrevious?: boolean;
}

type Read = Endpoint & { method: 'GET' };
type PagedRead = Read & { output: { __outputType: Page<unknown> } };

export type PagedQuery<P> = UseInfiniteQueryResult<{ pages: P[] }>;

/** `Call` for code that is generic over its endpoint. */
export function callWith<E extends Endpoint>(
  call: Call,
  endpoint: E,
  args: Args<E>,
): Promise<Output<E>> {
  return (call as (endpoint: E, args: Args<E>) => Promise<Output<E>>)(endpoint, args);
}

function caching(
  { topics }: Read,
  { keepOffline, keepPrevious }: ReadOptions,
): Pick<UseQueryOptions, 'meta' | 'gcTime'> {
  return {
    meta: { topics, keepOffline },
    ...(keepOffline && { gcTime: OFFLINE_LIFETIME }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** The options of one read, for prefetching or for changing its cached reply. */
export function readOptions<E extends Read>(
  call: Call,
  endpoint: E,
  args: Args<E> | null,
  options: ReadOptions = {},
): UseQueryOptions<Output<E>> {
  return {
    queryKey: [endpoint.path, args],
    queryFn: args ? () => callWith(call, endpoint, args) : skipToken,
    ...caching(endpoint, options),
  };
}

/** Reads an endpoint, and again whenever one of its topics changes. Null arguments wait. */
export function useRead<E extends Read>(
  endpoint: E,
  args: Args<E> | null,
  options?: ReadOptions,
): UseQueryResult<Output<E>> {
  return useQuery(readOptions(useConnection().call, endpoint, args, options));
}

export function usePagedRead<E extends PagedRead>(
  endpoint: E,
  args: Args<E> | null,
  options: ReadOptions = {},
): PagedQuery<Output<E>> {
  const { call } = useConnection();
  return useInfiniteQuery({
    queryKey: [endpoint.path, args, 'pages'],
    queryFn: args
      ? ({ pageParam: cursor }) => callWith(call, endpoint, { ...args, cursor })
      : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    ...caching(endpoint, options),
  });
}
