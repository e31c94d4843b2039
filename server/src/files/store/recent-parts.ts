import { MEGABYTE } from '@open-house/contract/core/file-size';
import { MINUTE } from '@open-house/contract/core/time';
import { LRUCache } from 'lru-cache';
import { PART_BYTES } from './file-store';
import { readPart } from './stored-files';

const recentParts = new LRUCache<string, Uint8Array, Parameters<typeof readPart>>({
  max: Math.floor((32 * MEGABYTE) / PART_BYTES),
  ttl: MINUTE,
  ttlAutopurge: true,
  // A part that is pushed out while it is being read still reaches those who wait for it.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context }) => readPart(...context),
});

/** A crowd that opens one file reads it from the store once. A stored file never changes. */
export const readRecentPart: typeof readPart = (storage, file, position) =>
  recentParts.forceFetch(`${file.id}:${position}`, { context: [storage, file, position] });
