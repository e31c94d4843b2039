export { ItemRoute as default } from '@/features/closings/routes';
