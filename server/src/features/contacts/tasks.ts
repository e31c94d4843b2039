import { defineTask } from '../../tasks/task';

export const contactImport = defineTask({
  name: 'contact-import',
  lane: 'imports',
  load: async () => (await import('./import-contacts')).importContacts,
});

export const contactExport = defineTask({
  name: 'contact-export',
  lane: 'documents',
  load: async () => (await import('./export-contacts')).exportContacts,
});
