export { ClaimScreen as default } from '@/features/listing-feed/claim-screen';
