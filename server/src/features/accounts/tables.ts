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
      /** An address that no code has proved is sent nothing but codes. */
      emailProvedAt: Instant | null;
      pendingEmail: string | null;
      phone: string | null;
      passwordHash: string | null;
      isAdmin: Generated<boolean>;
      isSuspended: Generated<boolean>;
      createdAt: Instant;
    };
    sessions: { id: Generated<string>; userId: string; expiresAt: Instant };
    pausedLinks: {
      id: Generated<string>;
      userId: string;
      kind: string;
      subject: string;
      title: string;
      detail: string;
      aboutUserId: string | null;
    };
    oneTimeCodes: { key: string; codeHash: string; triesLeft: number; expiresAt: Instant };
  }
}
