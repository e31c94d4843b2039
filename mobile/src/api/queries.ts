import type { Args, Output } from '@open-house/contract/core/endpoint';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  pagedReadOptions,
  readOptions,
  type PagedRead,
  type Read,
  type ReadOptions,
} from './read-options';
import { useConnection } from './session';

export type PagedQuery<P> = UseInfiniteQueryResult<{ pages: P[] }>;

/** The items of every page that a `usePagedRead` has loaded. */
export const itemsOf = <Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] =>
  data?.pages.flatMap(({ items }) => items) ?? [];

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
  options?: ReadOptions,
): PagedQuery<Output<E>> {
  return useInfiniteQuery(pagedReadOptions(useConnection().call, endpoint, args, options));
}
