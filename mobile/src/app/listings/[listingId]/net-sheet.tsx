export { NetSheetRoute as default } from '@/features/offers/routes';
