export { SentOffersRoute as default } from '@/features/offers/routes';
