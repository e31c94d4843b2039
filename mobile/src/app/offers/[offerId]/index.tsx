export { SentOfferRoute as default } from '@/features/offers/routes';
