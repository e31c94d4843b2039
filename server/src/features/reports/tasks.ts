import { defineTask } from '../../tasks/task';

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
