export { ContactRoute as default } from '@/features/contacts/routes';
