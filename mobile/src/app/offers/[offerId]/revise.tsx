export { ReviseOfferRoute as default } from '@/features/closings/routes';
