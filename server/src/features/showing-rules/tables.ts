import type { Hours } from '@open-house/contract/showing-rules/hours';
import type { Approval, WeeklyBlock } from '@open-house/contract/showing-rules/rules';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    showingRules: {
      listingId: string;
      approval: Generated<Approval>;
      noticeHours: Generated<number>;
      hours: Hours | null;
      minutes: Generated<number>;
      allowsOverlap: Generated<boolean>;
      weeklyBlocks: JSONColumnType<WeeklyBlock[], string | undefined>;
      instructions: string | null;
      encryptedEntryCode: string | null;
    };
    showingApprovers: { id: string; linkId: string };
  }
}
