export { EditListingScreen as default } from '@/features/listings/listing-form-screens';
