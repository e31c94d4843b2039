import type { LoggedError } from '@open-house/contract/monitoring/endpoints';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    screenViews: { day: string; route: string; views: number };
    appErrors: Omit<LoggedError, 'id'> & { id: Generated<string> };
  }
}
