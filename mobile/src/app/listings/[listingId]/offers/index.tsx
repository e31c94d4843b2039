export { OffersRoute as default } from '@/features/closings/routes';
