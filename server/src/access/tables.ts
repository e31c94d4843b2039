import type { Instant } from '@open-house/contract/core/time';

declare module '../db/database' {
  interface Tables {
    tries: { key: string; count: number; expiresAt: Instant };
  }
}
