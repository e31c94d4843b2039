export { MoveScreen as default } from '@/features/closings/move-screen';
