import { defineTask } from '../../tasks/task';

export const cardPicture = defineTask({
  name: 'ecard-picture',
  lane: 'documents',
  load: async () => (await import('./card-files')).printPicture,
});

export const cardVcard = defineTask({
  name: 'ecard-vcard',
  lane: 'documents',
  load: async () => (await import('./card-files')).printVcard,
});
