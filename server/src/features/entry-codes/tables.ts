import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';
import type { Signature } from '../showings/signature';

declare module '../../db/database' {
  interface Tables {
    entryCodeReleases: { requestId: string; releaserId: string };
    entryCodeLooks: Signature & {
      id: Generated<string>;
      listingId: string;
      eventId: string;
      lookedAt: Instant;
    };
  }
}
