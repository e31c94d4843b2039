import type { AgreementTerms } from '@open-house/contract/buyer-agreements/agreement';
import type { Instant } from '@open-house/contract/core/time';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    buyerAgreements: AgreementTerms & {
      id: string;
      agentId: string;
      buyerId: string;
      /** The newest membership of the buyer's household when it was recorded. */
      sharedUpTo: number | null;
      fileId: string | null;
      fileName: string | null;
      remindAt: Instant | null;
    };
  }
}

export type AgreementRow = Selectable<Tables['buyerAgreements']>;
