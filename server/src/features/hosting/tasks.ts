import { defineTask } from '../../tasks/task';

export const attendeeExport = defineTask({
  name: 'attendee-export',
  lane: 'documents',
  load: async () => (await import('./export-attendees')).exportAttendees,
});
