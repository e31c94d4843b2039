export { OwnListingsScreen as default } from '@/features/listings/own-listings-screen';
