export { CopyRoute as default } from '@/features/closings/routes';
