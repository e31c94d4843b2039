export { ImportContactsRoute as default } from '@/features/contacts/routes';
