export { OfferCallRoute as default } from '@/features/closings/routes';
