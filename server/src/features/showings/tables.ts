import type { Instant } from '@open-house/contract/core/time';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    showingRequests: {
      id: Generated<string>;
      listingId: string;
      buyerId: string;
      slots: JSONColumnType<Instant[]>;
      note: string;
      status: Generated<'requested' | 'confirmed' | 'declined' | 'withdrawn'>;
      eventId: string | null;
      createdAt: Instant;
    };
  }
}
