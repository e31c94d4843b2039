export { BuyerProfileScreen as default } from '@/features/buyers/buyer-profile-screen';
