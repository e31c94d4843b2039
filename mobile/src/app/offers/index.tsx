export { SentOffersRoute as default } from '@/features/closings/routes';
