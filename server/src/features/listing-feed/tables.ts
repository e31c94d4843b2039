import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { FeedResource } from '@open-house/contract/listing-feed/endpoints';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { Tables } from '../../db/database';
import type { OpenHouseCells } from '../listing-imports/dates';

export interface Medium {
  /** Stays the same while the picture does, though its signed address changes. */
  id: string;
  url: string;
}

declare module '../../db/database' {
  interface Tables {
    feedWalks: {
      resource: FeedResource;
      source: string;
      stage: 'changes' | 'sweep' | 'removals' | null;
      nextLink: string | null;
      cursor: string | null;
      sweep: Generated<number>;
      sweepDueAt: Instant;
      heldRemovals: Generated<number>;
      allowedRemovals: Generated<number>;
      loadedAt: Instant | null;
      syncedAt: Instant | null;
      sweptAt: Instant | null;
      failures: Generated<number>;
      lastError: string | null;
      pausedUntil: Instant | null;
    };
    feedRecords: {
      id: string;
      modified: string;
      seenInSweep: number;
      liveUntil: Instant | null;
      problem: string | null;
    };
    feedMembers: {
      key: string;
      memberId: string;
      name: string;
      phone: string;
      email: string | null;
    };
    feedHomes: {
      listingId: string;
      key: string;
      memberId: string;
      agentEmail: string | null;
      isOffered: boolean;
      readAt: Instant;
      media: JSONColumnType<Medium[]>;
      copies: JSONColumnType<{ id: Medium['id']; photoId: string }[]>;
      photosDueAt: Instant | null;
      photoTries: Generated<number>;
    };
    feedOpenHouses: {
      key: string;
      homeKey: string;
      times: OpenHouseCells | null;
      applied: Span | null;
      eventId: string | null;
    };
    feedClaims: { memberId: string; agentId: string };
  }
}

export type Walk = Selectable<Tables['feedWalks']>;
export type Member = Selectable<Tables['feedMembers']>;
export type HomeLink = Selectable<Tables['feedHomes']>;
