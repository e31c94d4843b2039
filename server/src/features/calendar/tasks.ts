import { defineTask } from '../../tasks/task';

/** A busy agent's year takes half a second to write out. */
export const feedWriting = defineTask({
  name: 'calendar-feed',
  lane: 'documents',
  load: async () => (await import('./write-feed')).writeFeed,
});
