export { HomeShowingsScreen as default } from '@/features/showings/home-showings-screen';
