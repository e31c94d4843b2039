export { EditEventScreen as default } from '@/features/events/edit-event-screen';
