export { SellerInviteScreen as default } from '@/features/listings/seller-invite-screen';
