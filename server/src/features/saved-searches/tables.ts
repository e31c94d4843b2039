import type { Instant } from '@open-house/contract/core/time';
import type { PropertyType } from '@open-house/contract/listings/listing';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    householdMatches: {
      userId: string;
      listingId: string;
      edition: number;
      weekend: Instant | null;
    };
    listingEditions: {
      listingId: string;
      edition: Generated<number>;
      askingPrice: string | null;
      formerPrice: string | null;
    };
    searchMatches: {
      searchId: string;
      listingId: string;
      edition: number;
      isWaiting: Generated<boolean>;
      weekend: Instant | null;
    };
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
      address: string | null;
      bounds: string | null;
      area: string | null;
      minSquareFeet: number | null;
      maxSquareFeet: number | null;
      maxMonthlyFees: string | null;
      minParking: number | null;
      maxDaysListed: number | null;
      hasPriceCut: boolean | null;
      openThisWeekend: boolean | null;
      createdAt: Instant;
      lastNotifiedAt: Instant | null;
      digestDueAt: Instant | null;
    };
  }
}
