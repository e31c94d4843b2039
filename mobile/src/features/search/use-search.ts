import type { Page } from '@open-house/contract/core/reply';
import { valuesOf } from '@open-house/contract/core/words';
import type { ListingCard } from '@open-house/contract/listings/listing';
import {
  search as searchSchema,
  searchApi,
  type Search,
} from '@open-house/contract/search/endpoints';
import { searchParamOf } from '@open-house/contract/search/filters';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { ValidationError } from 'yup';
import { usePagedRead, type PagedQuery } from '@/api/queries';
import { useIsOffline, useUserIfAny } from '@/api/session';
import { accountKey } from '@/api/stored-session';
import { useDevice } from '@/device/device';

const NAMES = valuesOf<keyof Search>(searchSchema.fields);

interface Searching {
  search: Search;
  change: (changes: Search) => void;
  results: PagedQuery<Page<ListingCard>>;
  /** Why the address's filters were not used. */
  problem?: string;
  /** The earlier search whose results stand in, because this one needs a connection. */
  standIn?: Search;
}

function readSearch(params: Record<string, unknown>): { asked?: Search; problem?: string } {
  const given = NAMES.map((name) => [name, params[searchParamOf(name)]]).filter(
    ([, value]) => value,
  );
  if (given.length === 0) return {};
  try {
    return { asked: searchSchema.validateSync(Object.fromEntries(given)) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { asked: {}, problem: error.message };
  }
}

function toParams(search: Search): Record<string, string | undefined> {
  return Object.fromEntries(
    NAMES.map((name) => [searchParamOf(name), search[name] ? String(search[name]) : undefined]),
  );
}

/** The last search that had an answer, on this device. Undefined until storage has been read. */
function useLastSearch(): [Search | undefined, (json: string) => void] {
  const { storage } = useDevice();
  const user = useUserIfAny();
  const key = user ? accountKey(user.id, 'last-search') : 'last-search';
  const [json, setJson] = useState<string>();
  useEffect(() => {
    if (json) void storage.setItem(key, json);
    else void storage.getItem(key).then((stored) => setJson((newer) => newer ?? stored ?? '{}'));
  }, [storage, key, json]);
  return [json ? (JSON.parse(json) as Search) : undefined, setJson];
}

/** The search lives in the address, so a link or a saved search can run it. With none, the last one runs. */
export function useSearch(): Searching {
  const { asked, problem } = readSearch(useLocalSearchParams());
  const [last, remember] = useLastSearch();
  const search = asked ?? last;
  // Each move of the map is a search, and they are too many to keep on the device.
  const followsMap = Boolean(search?.bounds);
  const wanted = usePagedRead(searchApi.listings, search ?? null, {
    keepOffline: !followsMap,
    keepPrevious: followsMap,
  });
  const standIn = useIsOffline() && !wanted.data ? last : undefined;
  const earlier = usePagedRead(searchApi.listings, standIn ?? null, { keepOffline: true });

  const answered = !followsMap && wanted.data && JSON.stringify(search);
  useEffect(() => {
    if (answered) remember(answered);
  }, [answered, remember]);

  function change(changes: Search): void {
    // The sort is always named, so that clearing every filter does not bring the last search back.
    const params = toParams({ sort: 'newest', ...search, ...changes });
    const isSame = JSON.stringify(params) === JSON.stringify(toParams(search ?? {}));
    if (isSame) void wanted.refetch();
    router.setParams(params);
  }

  const results = earlier.data ? earlier : wanted;
  return { search: search ?? {}, change, results, problem, standIn: earlier.data && standIn };
}
