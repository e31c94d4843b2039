import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';

// An address is a phone number or an email address.
declare module '../../db/database' {
  interface Tables {
    consents: Consent & { id: Generated<string>; agentId: string };
    optOuts: {
      agentId: string;
      salt: Generated<string>;
      addressHash: string;
      optedOutAt: Instant;
    };
  }
}

export interface Consent {
  address: string;
  wording: string;
  givenAt: Instant;
  byAgent: boolean;
  /** Whoever gave it showed by a code that the address is theirs. */
  isProved: boolean;
}
