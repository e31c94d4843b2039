export { SideBySideRoute as default } from '@/features/tours/routes';
