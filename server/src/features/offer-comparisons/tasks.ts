import { defineTask } from '../../tasks/task';

export const comparisonPdf = defineTask({
  name: 'offer-comparison',
  lane: 'documents',
  load: async () => (await import('./print-comparison')).printComparison,
});
