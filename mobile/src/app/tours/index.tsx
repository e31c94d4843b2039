export { ToursRoute as default } from '@/features/tours/routes';
