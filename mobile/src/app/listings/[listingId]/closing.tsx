export { ListingClosingScreen as default } from '@/features/closings/listing-closing-screen';
