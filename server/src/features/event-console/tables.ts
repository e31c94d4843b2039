import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    visitNotes: {
      visitId: string;
      agentId: string;
      isStarred: Generated<boolean>;
      note: string | null;
      notedAt: Instant;
    };
  }
}
