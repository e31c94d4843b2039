export { BlockedTimesScreen as default } from '@/features/proposals/blocked-times-screen';
