import type { Role } from '@open-house/contract/accounts/user';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    users: {
      id: Generated<string>;
      role: Role;
      displayName: string;
      email: string | null;
      phone: string | null;
      passwordHash: string | null;
      isAdmin: Generated<boolean>;
      createdAt: Instant;
    };
    sessions: { id: Generated<string>; userId: string; expiresAt: Instant };
    oneTimeCodes: { key: string; codeHash: string; triesLeft: number; expiresAt: Instant };
  }
}
