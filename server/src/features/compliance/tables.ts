import type { DisclosureDocument } from '@open-house/contract/compliance/document';
import type { DisclosureRecord } from '@open-house/contract/compliance/record';
import type { Stage } from '@open-house/contract/compliance/rule';
import type { Instant } from '@open-house/contract/core/time';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    complianceItems: {
      id: Generated<string>;
      listingId: string;
      ruleKey: string | null;
      title: string;
      stage: Stage;
      applicable: Generated<boolean>;
      version: number | null;
      updatedAt: Instant;
    };
    disclosureDocuments: Omit<DisclosureDocument, 'id' | 'wasDelivered'> & {
      id: Generated<string>;
      itemId: string;
      fileId: string;
    };
    disclosureCopies: {
      id: Generated<string>;
      documentId: string;
      buyerId: string | null;
      visitId: string | null;
      deliveredAt: Instant;
      acknowledgedAt: Instant | null;
    };
    disclosureRecords: Omit<DisclosureRecord, 'id' | 'sha256'> & {
      id: Generated<string>;
      filedAt: Instant;
      partyId: number | null;
      isBuyers: Generated<boolean>;
    };
  }
}

export type ItemRow = Selectable<Tables['complianceItems']>;
