import type { Instant } from '@open-house/contract/core/time';
import type { EventType } from '@open-house/contract/events/event';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    events: {
      id: Generated<string>;
      listingId: string;
      hostId: string | null;
      /** False for a showing that another agent attends alone. */
      hostAttends: Generated<boolean>;
      /** Who hosted a past event, once they have left its listing. */
      formerHostId: string | null;
      handedOverAt: Instant | null;
      type: EventType;
      start: Instant;
      end: Instant;
      capacity: number | null;
      cancelledAt: Instant | null;
      qrToken: string;
      checkInCode: string;
      announceAt: Instant | null;
      remindAt: Instant | null;
    };
  }
}

export type EventRow = Selectable<Tables['events']>;
