import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    auditEntries: {
      id: Generated<string>;
      adminId: string | null;
      action: string;
      aboutUserId: string | null;
      detail: string | null;
      createdAt: Instant;
    };
  }
}
