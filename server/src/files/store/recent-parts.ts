import { MEGABYTE } from '@open-house/contract/core/file-size';
import { MINUTE } from '@open-house/contract/core/time';
import { LRUCache } from 'lru-cache';
import { PART_BYTES } from './file-store';
import { readPart } from './stored-files';

/** With fewer, a quick reply would tell whoever sent a file that someone had just opened it. */
export const SMALLEST_CROWD = 10;

const recentReaders = new LRUCache<string, Set<string>>({
  max: 1000,
  ttl: MINUTE,
  memoMethod: () => new Set(),
});

const recentParts = new LRUCache<string, Uint8Array, Parameters<typeof readPart>>({
  max: Math.floor((32 * MEGABYTE) / PART_BYTES),
  ttl: MINUTE,
  ttlAutopurge: true,
  // A part that is pushed out while it is being read still reaches those who wait for it.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context }) => readPart(...context),
});

/** A crowd of accounts that opens one file shares its reads of the store. A stored file never changes. */
export const readPartAs =
  (accountId: string): typeof readPart =>
  (storage, file, position) =>
    recentReaders.memo(file.id).add(accountId).size < SMALLEST_CROWD
      ? readPart(storage, file, position)
      : recentParts.forceFetch(`${file.id}:${position}`, { context: [storage, file, position] });
