export { EditListingScreen as default } from '@/features/listings/edit-listing-screen';
