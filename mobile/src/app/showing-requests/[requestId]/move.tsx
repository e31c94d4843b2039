export { MoveScreen as default } from '@/features/showings/move-screen';
