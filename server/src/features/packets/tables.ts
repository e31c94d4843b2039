import type { Instant } from '@open-house/contract/core/time';

declare module '../../db/database' {
  interface Tables {
    packetDocuments: { linkId: string; documentId: string; acknowledgedAt: Instant | null };
  }
}
