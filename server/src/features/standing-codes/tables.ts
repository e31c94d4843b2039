import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    standingCodes: { agentId: string; token: string };
    standingDoors: { agentId: string; eventId: string };
  }
}

export type StandingCode = Tables['standingCodes'];
