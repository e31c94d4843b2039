import type { OfferCall } from '@open-house/contract/offer-calls/endpoints';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    offerCalls: OfferCall & {
      id: Generated<string>;
      listingId: string;
      news: 'called' | 'moved' | 'cancelled';
      isLatest: Generated<boolean>;
      isSent: Generated<boolean>;
    };
    /** It holds anonymous visitors, so nothing of it is shown to the selling side, not even a count. */
    offerCallRecipients: { offerCallId: string; userId: string };
  }
}

export type OfferCallRow = Selectable<Tables['offerCalls']>;
