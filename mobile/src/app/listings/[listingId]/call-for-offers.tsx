export { CallRoute as default } from '@/features/closings/routes';
