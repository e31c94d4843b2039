import type { Instant } from '@open-house/contract/core/time';
import type { Figures } from '@open-house/contract/net-sheets/figures';
import type { Actor, OfferEntry, Road } from '@open-house/contract/offers/offer';
import type { StoredStatus } from '@open-house/contract/offers/status';
import type { Terms } from '@open-house/contract/offers/terms';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    offers: {
      id: Generated<string>;
      listingId: string;
      /** Among its home's offers, from 1. It gives the letter, which no sender may learn. */
      place: number;
      road: Road;
      senderId: string | null;
      /** Never shown. It serves only the closing and the buyer's own advice at a door. */
      buyerId: string | null;
      buyerName: string;
      agentName: string | null;
      agentFirm: string | null;
      sendTo: string | null;
      isInHouse: boolean;
      terms: Terms;
      version: Generated<number>;
      counter: Terms | null;
      overwrites: Generated<Figures>;
      status: Generated<StoredStatus>;
      dueAt: Instant | null;
      closingId: string | null;
      receivedAt: Instant;
      revisedAt: Instant;
    };
    offerEntries: OfferEntry & { id: GeneratedAlways<number>; offerId: string };
    offerFiles: {
      id: Generated<string>;
      offerId: string;
      fileId: string;
      name: string;
      sha256: string;
      actor: Actor;
      attachedAt: Instant;
    };
  }
}

export type OfferRow = Selectable<Tables['offers']>;
export type OfferFileRow = Selectable<Tables['offerFiles']>;
