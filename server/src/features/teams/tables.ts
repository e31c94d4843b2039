import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';
import type { Membership } from '../../db/membership';

declare module '../../db/database' {
  interface Tables {
    teams: { id: Generated<string>; name: string; createdAt: Instant };
    teamMembers: Membership & { teamId: string; seat: 'lead' | 'agent' | 'assistant' };
  }
}
