import type { GeneratedAlways } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    /** Towns, boroughs, neighborhoods and ZIPs. */
    knownPlaces: {
      name: string;
      key: GeneratedAlways<string>;
      state: string;
      population: number | null;
    };
  }
}
