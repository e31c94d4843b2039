import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    rsvps: {
      id: Generated<string>;
      eventId: string;
      buyerId: string;
      cancelled: Generated<boolean>;
      createdAt: Instant;
      changedAt: Instant | null;
    };
  }
}
