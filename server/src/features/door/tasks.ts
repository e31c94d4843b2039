import { defineTask } from '../../tasks/task';

export const doorSign = defineTask({
  name: 'door-sign',
  lane: 'documents',
  load: async () => (await import('./print-sign')).printSign,
});
