export { SellerTabs as default } from '@/shell/role-tabs';
