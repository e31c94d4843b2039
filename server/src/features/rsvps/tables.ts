import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    rsvps: {
      id: Generated<string>;
      eventId: string;
      /** Null for a guest, and once the account is deleted. */
      buyerId: string | null;
      guestEmailId: string | null;
      cancelled: Generated<boolean>;
      createdAt: Instant;
      changedAt: Instant | null;
    };
  }
}
