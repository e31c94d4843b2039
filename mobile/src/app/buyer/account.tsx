export { BuyerAccountScreen as default } from '@/features/accounts/tabs/consumer-tabs';
