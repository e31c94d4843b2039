import type { AskingPrice } from '@open-house/contract/price-history/price-history';

declare module '../../db/database' {
  interface Tables {
    /** Triggers on `listings` write it, so that no writer of a price can forget to. */
    askingPrices: AskingPrice & { id: number; listingId: string };
  }
}
