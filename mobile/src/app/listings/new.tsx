export { NewListingScreen as default } from '@/features/listings/new-listing-screen';
