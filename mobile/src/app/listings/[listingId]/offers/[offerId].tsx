export { OfferRoute as default } from '@/features/closings/routes';
