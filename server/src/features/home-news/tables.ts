import type { Instant } from '@open-house/contract/core/time';
import type { ListingStatus } from '@open-house/contract/listings/listing';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    homeNews: {
      id: Generated<string>;
      listingId: string;
      at: Instant;
      price: string;
      status: ListingStatus;
      /** The home has kept that price and status ever since, and the news was not dropped. */
      isCurrent: Generated<boolean>;
      /** For a price cut, the former price's row in `askingPrices`. */
      cutFromId: number | null;
      /** Otherwise, the open houses that were added together. */
      eventIds: Generated<string[]>;
      spreadAt: Instant | null;
    };
    homeNewsReaders: { newsId: string; userId: string };
  }
}

export type News = Selectable<Tables['homeNews']>;
