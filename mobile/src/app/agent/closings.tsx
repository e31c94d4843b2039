export { ClosingsRoute as default } from '@/features/closings/closings-route';
