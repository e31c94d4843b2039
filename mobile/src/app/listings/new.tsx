export { NewListingScreen as default } from '@/features/listings/listing-form-screens';
