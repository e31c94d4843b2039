import type { JSONColumnType } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    settings: { name: 'agent_regions'; value: JSONColumnType<string[]> };
  }
}
