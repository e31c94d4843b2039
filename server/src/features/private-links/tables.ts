import type { Instant } from '@open-house/contract/core/time';
import type { Right } from '@open-house/contract/parties/parts';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    privateLinks: {
      id: Generated<string>;
      tokenHash: string;
      purpose: string;
      subjectId: string;
      issuedAt: Instant;
      expiresAt: Instant | null;
      revokedAt: Instant | null;
      issuerId: string | null;
      listingId: string | null;
      issuerRight: Right | null;
      title: string | null;
      recipient: string | null;
      /** Where its issuer had it sent. Revoking forgets it. */
      sendTo: string | null;
    };
  }
}
