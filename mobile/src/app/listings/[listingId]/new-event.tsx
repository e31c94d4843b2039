export { NewEventScreen as default } from '@/features/events/new-event-screen';
