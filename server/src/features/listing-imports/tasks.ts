import { defineTask } from '../../tasks/task';

export const importPreview = defineTask({
  name: 'listing-import-preview',
  lane: 'imports',
  load: async () => (await import('./preview')).previewImport,
});

export const listingImport = defineTask({
  name: 'listing-import',
  lane: 'imports',
  load: async () => (await import('./run-import')).runImport,
});
