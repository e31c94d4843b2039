export { ChooseHomeScreen as default } from '@/features/events/new-event-screen';
