import type { Instant } from '@open-house/contract/core/time';
import type { PropertyType } from '@open-house/contract/listings/listing';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    householdMatches: { userId: string; listingId: string; edition: number };
    savedSearches: {
      id: Generated<string>;
      buyerId: string;
      city: string | null;
      state: string | null;
      zip: string | null;
      minPrice: string | null;
      maxPrice: string | null;
      minBeds: number | null;
      minBaths: number | null;
      type: PropertyType | null;
      place: GeneratedAlways<string>;
      createdAt: Instant;
      lastNotifiedAt: Instant | null;
      digestDueAt: Instant | null;
    };
  }
}
