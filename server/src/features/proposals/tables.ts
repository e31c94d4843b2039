import type { Instant } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import type { ProposalStatus } from '@open-house/contract/proposals/proposal';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    openHouseProposals: Span & {
      id: Generated<string>;
      listingId: string;

      sellerId: string;
      note: string;
      status: Generated<Exclude<ProposalStatus, 'cancelled'>>;
      declineReason: string | null;
      eventId: string | null;
      createdAt: Instant;
    };
    blockedTimes: Span & { id: Generated<string>; listingId: string };
  }
}

export type ProposalRow = Selectable<Tables['openHouseProposals']>;
