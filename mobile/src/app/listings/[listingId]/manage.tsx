export { ManageRoute as default } from '@/features/listings/routes';
