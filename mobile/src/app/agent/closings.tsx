export { ClosingsRoute as default } from '@/features/closings/routes';
