import { defineTask } from '../../tasks/task';

export const loadGazetteer = defineTask({
  name: 'load-gazetteer',
  lane: 'documents',
  load: async () => (await import('./gazetteer')).storeGazetteer,
});
