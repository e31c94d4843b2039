export { CallRoute as default } from '@/features/offers/routes';
