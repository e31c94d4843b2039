import type { Membership } from '../../db/membership';

declare module '../../db/database' {
  interface Tables {
    listingParties: Membership & {
      listingId: string;
      part: 'lead' | 'co_agent' | 'seller' | 'host' | 'teammate';
      eventId: string | null;
    };
    closingParties: Membership & {
      closingId: string;
      part: 'buyer' | 'buyer_agent';
      codeHash: string | null;
    };
  }
}
