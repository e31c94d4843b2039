import type { Instant } from '@open-house/contract/core/time';
import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { Figures } from '@open-house/contract/reports/figures';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    reports: {
      id: Generated<string>;
      listingId: string;
      agentId: string | null;
      sellerId: string | null;
      from: string;
      to: string;
      timeZone: string;
      note: string;
      price: string;
      summary: Figures;
      sentAt: Instant;
    };
    reportVisits: {
      reportId: string;
      visitId: string;
      feedback: Feedback | null;
      leftOut: boolean;
    };
  }
}

export type ReportRow = Selectable<Tables['reports']>;
