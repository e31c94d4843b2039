import { defineTask } from '../../tasks/task';

export const photoUpload = defineTask({
  name: 'photo-upload',
  lane: 'photos',
  load: async () => (await import('./save-photo')).saveUpload,
});
