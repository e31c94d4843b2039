export { ClosingsScreen as default } from '@/features/closings/closings-screen';
