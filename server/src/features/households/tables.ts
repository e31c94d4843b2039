import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';
import type { Membership } from '../../db/membership';

declare module '../../db/database' {
  interface Tables {
    households: { id: Generated<string>; createdAt: Instant };
    householdMembers: Membership & { householdId: string };
  }
}
