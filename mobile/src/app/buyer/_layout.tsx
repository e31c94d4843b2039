export { BuyerTabs as default } from '@/shell/role-tabs';
