export { ActivityScreen as default } from '@/features/notifications/activity-screen';
