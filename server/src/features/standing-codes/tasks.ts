import { defineTask } from '../../tasks/task';

export const standingSign = defineTask({
  name: 'standing-sign',
  lane: 'documents',
  load: async () => (await import('./print-sign')).printStandingSign,
});
