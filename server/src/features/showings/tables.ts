import type { Instant } from '@open-house/contract/core/time';
import type { RequestStatus, ShowingRequest } from '@open-house/contract/showings/showing-request';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    showingRequests: {
      id: Generated<string>;
      listingId: string;

      buyerId: string;
      sharesContact: Generated<boolean>;
      slots: JSONColumnType<Instant[]>;
      note: string;
      status: Generated<RequestStatus>;
      endedAs: ShowingRequest['endedAs'];
      expiresAt: Instant | null;
      suggestedStart: Instant | null;
      suggestedEnd: Instant | null;
      declineReason: string | null;
      eventId: string | null;
      createdAt: Instant;
    };
  }
}
