export { PurchaseRoute as default } from '@/features/closings/routes';
