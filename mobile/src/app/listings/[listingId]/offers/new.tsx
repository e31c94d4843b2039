export { NewOfferRoute as default } from '@/features/closings/routes';
