import { defineTask } from '../../tasks/task';

export const brokersRecord = defineTask({
  name: 'brokers-record',
  lane: 'documents',
  load: async () => (await import('./print-record')).printRecord,
});
