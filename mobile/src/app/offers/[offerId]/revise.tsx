export { ReviseOfferRoute as default } from '@/features/offers/routes';
