import type { Instant } from '@open-house/contract/core/time';
import type { JSONColumnType } from 'kysely';
import type { Facts } from './facts';

declare module '../../db/database' {
  interface Tables {
    importedFacts: {
      listingId: string;
      facts: JSONColumnType<Facts>;
      openHouses: JSONColumnType<Instant[]>;
    };
    importUploads: { agentId: string; fileId: string; expiresAt: Instant };
    runningImports: { agentId: string; share: number };
  }
}
