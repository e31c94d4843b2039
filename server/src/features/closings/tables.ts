import type { Day } from '@open-house/contract/closings/days';
import type { Milestone } from '@open-house/contract/closings/milestone';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    closings: {
      id: Generated<string>;
      listingId: string;
      agentId: string | null;
      buyerId: string | null;
      status: Generated<'open' | 'closed' | 'fell_through'>;
      closingOn: Day;
    };
    milestones: Omit<Milestone, 'id' | 'done'> & {
      id: Generated<string>;
      done: Generated<boolean>;
      remindAt: Instant | null;
    };
  }
}
