export { ListingScreen as default } from '@/features/listings/listing-screen';
