export { OwnShowingsScreen as default } from '@/features/showings/own-showings-screen';
