export { MonthScreen as default } from '@/features/months/month-screen';
