import type { Instant } from '@open-house/contract/core/time';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    guestEmails: {
      id: Generated<string>;
      /** Null once it has unsubscribed or grown old. */
      address: string | null;
      subjectId: string;
      listingId: string;
      /** Null for an RSVP. */
      visitId: string | null;
      leftAt: Instant;
      confirmedAt: Instant | null;
      awaitsReminder: Generated<boolean>;
    };
  }
}

export type GuestEmail = Selectable<Tables['guestEmails']>;
