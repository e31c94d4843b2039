import type { Query, QueryClient } from '@tanstack/react-query';

interface Thing {
  id?: string;
  listingId?: string | null;
  listing?: { id: string } | null;
}

/** The id of the listing that a reply, a row or a read's arguments are about, if they say. */
export function listingOf(value: unknown): string | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  const { id, listingId, listing }: Thing = value;
  const isListing = 'coverPhotoId' in value;
  return listingId ?? listing?.id ?? (isListing ? id : undefined);
}

/** The one listing that a read is about. Undefined if it spans listings, or if nothing says. */
export function listingOfRead(queryClient: QueryClient, query: Query): string | undefined {
  if (query.meta?.spansListings) return undefined;
  const [path, args] = query.queryKey as [string, Record<string, unknown>?];
  const named = listingOf(args) ?? listingOf(query.state.data);
  if (named) return named;

  // An event's attendees name no listing, but the event that they hang on does.
  const [, parentParam = ''] = /:(\w+Id)\b/.exec(path) ?? [];
  const parentId = args?.[parentParam];
  if (!parentId) return undefined;
  const [, parent] =
    queryClient.getQueriesData<Thing>({}).find(([, reply]) => reply?.id === parentId) ?? [];
  return listingOf(parent);
}
