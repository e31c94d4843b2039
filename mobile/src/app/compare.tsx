export { CompareRoute as default } from '@/features/tours/routes';
