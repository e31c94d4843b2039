export { ClosingRoute as default } from '@/features/closings/routes';
