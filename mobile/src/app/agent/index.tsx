export { TodayScreen as default } from '@/features/events/today-screen';
