import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { Generated, JSONColumnType } from 'kysely';
import type { Answers } from './answers';
import type { Facts } from './facts';

declare module '../../db/database' {
  interface Tables {
    importedFacts: {
      listingId: string;
      facts: JSONColumnType<Facts>;
      openHouses: JSONColumnType<Span[]>;
      /** The MLS numbers that it had before it was relisted. */
      formerNumbers: Generated<string[]>;
    };
    importAnswers: { agentId: string; shape: string; answers: JSONColumnType<Answers> };
    importUploads: { agentId: string; fileId: string; expiresAt: Instant };
    runningImports: { agentId: string; share: number };
  }
}
