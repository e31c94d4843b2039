export { NewOfferRoute as default } from '@/features/offers/routes';
