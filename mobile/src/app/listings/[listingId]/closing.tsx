export { ListingClosingScreen as default } from '@/features/closings/closing-screen';
