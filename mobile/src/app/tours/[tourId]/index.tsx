export { TourRoute as default } from '@/features/tours/routes';
