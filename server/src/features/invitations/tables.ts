import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    invitations: {
      id: Generated<string>;
      codeHash: string;
      kind: string;
      subjectId: string;
      /** Null for one that the first release made. */
      inviterId: string | null;
      expiresAt: Instant;
    };
  }
}
