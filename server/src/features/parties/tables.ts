import type { Instant } from '@open-house/contract/core/time';
import type { Membership } from '../../db/membership';

declare module '../../db/database' {
  interface Tables {
    listingParties: Membership & {
      listingId: string;
      part: 'lead' | 'co_agent' | 'seller' | 'host' | 'teammate';
      eventId: string | null;
      /** For a seller: when the agent who invited them joined the selling side. */
      seesSince: Instant | null;
    };
    closingParties: Membership & {
      closingId: string;
      part: 'buyer' | 'buyer_agent';
      codeHash: string | null;
    };
  }
}
