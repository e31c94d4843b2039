export { JoinListingScreen as default } from '@/features/listing-people/join-listing-screen';
