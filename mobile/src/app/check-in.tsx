export { CheckInScreen as default } from '@/features/visits/check-in-screen';
