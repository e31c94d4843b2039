export { SentOfferRoute as default } from '@/features/closings/routes';
