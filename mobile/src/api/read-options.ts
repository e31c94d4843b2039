import type { Call } from '@open-house/contract/core/client';
import type { Args, Endpoint, Output } from '@open-house/contract/core/endpoint';
import type { Page } from '@open-house/contract/core/reply';
import {
  keepPreviousData,
  skipToken,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { OFFLINE_LIFETIME } from './query-cache';
import type { ReadPage, Row } from './renew-pages';

export interface ReadOptions {
  /** Saves the reply on the device, so that it shows with no signal. */
  keepOffline?: boolean;
  /** Shows the last reply while one for new arguments loads. */
  keepPrevious?: boolean;
}

export type Read = Endpoint & { method: 'GET' };
export type PagedRead = Read & { output: { __outputType: Page<Row> } };

/** `Call` for code that is generic over its endpoint. */
export function callWith<E extends Endpoint>(
  call: Call,
  endpoint: E,
  args: Args<E>,
): Promise<Output<E>> {
  return (call as (endpoint: E, args: Args<E>) => Promise<Output<E>>)(endpoint, args);
}

function caching(
  { topics, spansListings }: Read,
  { keepOffline, keepPrevious }: ReadOptions,
  readPage?: ReadPage,
): Pick<UseQueryOptions, 'meta' | 'gcTime'> {
  return {
    meta: { topics, spansListings, keepOffline, readPage },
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

export function pagedReadOptions<E extends PagedRead>(
  call: Call,
  endpoint: E,
  args: Args<E> | null,
  options: ReadOptions = {},
): UseInfiniteQueryOptions<Output<E>, Error, InfiniteData<Output<E>>, QueryKey, string | null> {
  const readPage = (cursor: string | null): Promise<Output<E>> =>
    callWith(call, endpoint, { ...(args as Args<E>), cursor });
  return {
    queryKey: [endpoint.path, args, 'pages'],
    queryFn: args ? ({ pageParam }) => readPage(pageParam) : skipToken,
    initialPageParam: null,
    getNextPageParam: (page) => (page as Page<Row>).nextCursor,
    ...caching(endpoint, options, readPage),
  };
}
