import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    textConsents: Consent & { id: Generated<string>; agentId: string; phone: string };
    textOptOuts: {
      agentId: string;
      salt: Generated<string>;
      phoneHash: string;
      optedOutAt: Instant;
    };
  }
}

export interface Consent {
  wording: string;
  givenAt: Instant;
  byAgent: boolean;
}
