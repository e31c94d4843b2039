import type { Answers } from '@open-house/contract/buyers/buyer-profile';
import type { Instant } from '@open-house/contract/core/time';
import type { DoorAnswer } from '@open-house/contract/door-questions/door-question';
import type { VisitorKind } from '@open-house/contract/visits/party';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    visits: {
      id: string;
      eventId: string;
      listingId: string;
      buyerId: string | null;
      /** Made with no account, which the selling side must never learn. */
      guest: boolean;
      enteredByHost: boolean;
      leftOut: boolean;
      guestName: string | null;
      anonymous: boolean;
      anonCode: string | null;
      represented: boolean;
      buyerAgentId: string | null;
      outsideAgentName: string | null;
      outsideAgentPhone: string | null;
      profileSnapshot: Answers;
      kind: VisitorKind;
      partySize: number;
      hasHomeToSell: boolean;
      doorAnswers: ColumnType<DoorAnswer[], string, string>;
      phone: string | null;
      /** To texts. */
      consentWording: string | null;
      email: string | null;
      emailConsentWording: string | null;
      checkedInAt: Instant;
      arrivedAt: Instant;
    };
    /** A trigger on `listings` writes it. */
    formerPositions: { listingId: string; lat: number; lng: number; until: Instant };
    removedVisits: { id: string };
    spareVisitOwners: { visitId: string; buyerId: string };
    visitOwners: {
      visitId: string;
      eventId: string;
      buyerId: string;
      awaitsReminder: Generated<boolean>;
    };
  }
}

export type VisitRow = Selectable<Tables['visits']>;
