export { SellerAccountScreen as default } from '@/features/accounts/tabs/consumer-tabs';
