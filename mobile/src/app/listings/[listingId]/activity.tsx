export { ListingActivityScreen as default } from '@/features/reports/listing-activity-screen';
