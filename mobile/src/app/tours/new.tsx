export { NewTourRoute as default } from '@/features/tours/routes';
