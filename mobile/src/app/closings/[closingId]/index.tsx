export { ClosingScreen as default } from '@/features/closings/closing-screen';
