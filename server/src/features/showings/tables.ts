import type { Instant } from '@open-house/contract/core/time';
import type {
  RequestStatus,
  ShowingAgent,
  ShowingRequest,
} from '@open-house/contract/showings/showing-request';
import type { Generated, JSONColumnType } from 'kysely';

export type OutsideAgent = Omit<ShowingAgent, 'isVerified'>;

declare module '../../db/database' {
  interface Tables {
    showingRequests: {
      id: Generated<string>;
      listingId: string;
      kind: Generated<ShowingRequest['kind']>;
      askedBy: ShowingRequest['askedBy'];
      buyerId: string | null;
      /** Of a buyer who is not on the app. */
      clientName: string | null;
      sharesContact: Generated<boolean>;
      /** The agent on the app who attends. */
      agentId: string | null;
      outsideAgent: OutsideAgent | null;
      /** The email address or number at which an outside agent is told. */
      sendTo: string | null;
      slots: JSONColumnType<Instant[]>;
      minutes: number;
      note: string;
      status: Generated<RequestStatus>;
      endedAs: ShowingRequest['endedAs'];
      expiresAt: Instant | null;
      /** When the sellers are reminded. */
      remindAt: Instant | null;
      sellersUntil: Instant | null;
      suggestedStart: Instant | null;
      suggestedEnd: Instant | null;
      declineReason: string | null;
      eventId: string | null;
      lateMinutes: number | null;
      /** Its agent has opened the entry code. */
      isUnderWay: Generated<boolean>;
      outcome: ShowingRequest['outcome'];
      createdAt: Instant;
    };
  }
}
