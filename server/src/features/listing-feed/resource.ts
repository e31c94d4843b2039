import type { Instant } from '@open-house/contract/core/time';
import type { FeedResource } from '@open-house/contract/listing-feed/endpoints';
import { lockName } from '../../db/locks';
import type { Context } from '../../services';
import type { Fields } from '../listing-imports/reso-records';
import { toCell } from '../listing-imports/reso-values';
import type { Feed } from './vendors';

export type FeedContext = Context & { feed: Feed };

export interface FeedRecord {
  key: string;
  /** Blank if the feed gave no usable timestamp. */
  modified: string;
  /** Null once the feed no longer has it. */
  fields: Fields | null;
}

/** What became of records, by key. One that is left out was of no use, and may vanish unnoticed. */
export type Outcomes = Map<string, { liveUntil?: Instant; problem?: string }>;

export const FOR_GOOD = { liveUntil: '9999-01-01T00:00:00.000Z' };

export interface Resource {
  name: FeedResource;
  keyField: string;
  /** Runs in the page's transaction, and may be given the same record again. */
  save(context: Context, records: FeedRecord[], how: { isFirstLoad: boolean }): Promise<Outcomes>;
}

/** A short field as text that can be stored. */
export const textOf = (value: unknown): string =>
  toCell(value)
    .slice(0, 255)
    .replace(/[\p{Cc}\p{Cs}]/gu, '');

/** Pages and claims take turns, so that no home arrives unclaimed just after its agent's claim. */
export const lockFeed = (context: Context): Promise<void> => lockName(context, 'listing-feed');
