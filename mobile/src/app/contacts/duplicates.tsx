export { DuplicatesRoute as default } from '@/features/contacts/routes';
