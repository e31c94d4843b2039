export { OfferRoute as default } from '@/features/offers/routes';
