export { ListingClosingRoute as default } from '@/features/closings/routes';
