export { PlanOpenHousesRoute as default } from '@/features/tours/routes';
