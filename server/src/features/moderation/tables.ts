import type { Instant } from '@open-house/contract/core/time';
import type { ReportReason } from '@open-house/contract/moderation/abuse-report';
import type { CaseStatus } from '@open-house/contract/moderation/endpoints';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    moderationCases: {
      id: Generated<string>;
      kind: string;
      subjectId: string;
      text: string;
      route: string | null;
      authorId: string | null;
      status: CaseStatus;
      openedAt: Instant;
    };
    abuseReports: {
      id: Generated<string>;
      caseId: string;
      reporterId: string | null;
      reason: ReportReason;
      note: string | null;
      createdAt: Instant;
    };
  }
}
