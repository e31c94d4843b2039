import type { Instant } from '@open-house/contract/core/time';
import type { GeneratedAlways } from 'kysely';

/** The columns of a row that says for how long someone took part. It stays when they leave. */
export interface Membership {
  id: GeneratedAlways<number>;
  userId: string;
  joinedAt: Instant;
  leftAt: Instant | null;
}
