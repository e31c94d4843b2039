export { PeopleRoute as default } from '@/features/listings/routes';
