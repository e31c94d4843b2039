import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import type { HomePlace } from '@open-house/contract/listings/place';
import type { TourSummary } from '@open-house/contract/tours/tour';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    tours: Pick<TourSummary, 'kind' | 'start' | 'until' | 'timeZone' | 'buyerId'> & {
      id: Generated<string>;
      agentId: string | null;
      /** Of a client who is not on the app. */
      clientName: string | null;
      stayMinutes: number;
      origin: HomePlace | null;
      /** Each time that a buyer said they were late. */
      delays: JSONColumnType<{ at: Instant; lateMinutes: number }[], string | undefined>;
      /** An agent who is late can reach no further stop before this. */
      resumesAt: Instant | null;
      /** Null for a draft. */
      sentAt: Instant | null;
      cancelledAt: Instant | null;
    };
    tourStops: {
      id: Generated<string>;
      tourId: string;
      addedOrder: GeneratedAlways<number>;
      listingId: string | null;
      /** Of a home that is not listed here. */
      place: HomePlace | null;
      arrangement: 'request' | 'by_hand' | 'agreed' | 'open_house';
      requestId: string | null;
      /** Stored only on an agent's tour. */
      start: Instant | null;
      end: Instant | null;
      /** Its start, if that had passed when the tour ran late: the agent may be inside already. */
      begunAt: Instant | null;
      whyLeftOut: string | null;
      /** On a buyer's plan: the home's open houses that day, as they stood from each moment on. */
      openings: JSONColumnType<{ at: Instant; spans: Span[] }[], string | undefined>;
      /** The row stays, so that a note that waited for a signal still has a place. */
      removedAt: Instant | null;
    };
    stopThoughts: {
      stopId: string;
      userId: string;
      reaction: Reaction | null;
      reactedAt: Instant | null;
      note: string | null;
      notedAt: Instant | null;
      sharedUpTo: number | null;
    };
  }
}

export type TourRow = Selectable<Tables['tours']>;
export type StopRow = Selectable<Tables['tourStops']>;
