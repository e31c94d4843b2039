export { AddHomesRoute as default } from '@/features/tours/routes';
