import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    calendarFeeds: { id: Generated<string>; userId: string; teamId: string | null };
  }
}
