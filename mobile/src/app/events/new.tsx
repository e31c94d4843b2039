export { ChooseHomeScreen as default } from '@/features/events/choose-home-screen';
