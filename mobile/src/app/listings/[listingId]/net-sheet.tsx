export { NetSheetRoute as default } from '@/features/closings/routes';
