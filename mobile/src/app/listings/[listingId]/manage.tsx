export { ManageScreen as default } from '@/features/listings/manage-screen';
