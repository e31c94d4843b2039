export { ScheduleScreen as default } from '@/features/proposals/schedule-screen';
