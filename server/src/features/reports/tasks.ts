import { HOUR } from '@open-house/contract/core/time';
import type { RateLimit } from '../../access/rate-limit';
import { defineTask } from '../../tasks/task';

export const REPORTS_MADE: RateLimit = { name: 'reports', tries: 600, per: HOUR };

export const draftReportPdf = defineTask({
  name: 'draft-report',
  lane: 'documents',
  load: async () => (await import('./pdf/print-report')).printDraft,
});

export const sentReportPdf = defineTask({
  name: 'sent-report',
  lane: 'documents',
  load: async () => (await import('./pdf/print-report')).printSent,
});

export const reportSending = defineTask({
  name: 'send-report',
  lane: 'documents',
  load: async () => (await import('./send-report')).sendReport,
});
