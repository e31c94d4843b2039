export { ListingActivityRoute as default } from '@/features/reports/routes';
