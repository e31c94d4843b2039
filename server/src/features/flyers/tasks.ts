import { defineTask } from '../../tasks/task';

export const flyer = defineTask({
  name: 'flyer',
  lane: 'documents',
  load: async () => (await import('./print-flyer')).printFlyer,
});
