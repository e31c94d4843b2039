export { NewListingRoute as default } from '@/features/listings/routes';
