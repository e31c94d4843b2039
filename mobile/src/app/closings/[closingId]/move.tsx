export { MoveRoute as default } from '@/features/closings/routes';
