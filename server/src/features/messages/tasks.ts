import { defineTask } from '../../tasks/task';

export const messagePhoto = defineTask({
  name: 'message-photo',
  lane: 'photos',
  load: async () => (await import('./store-photo')).storePhoto,
});
