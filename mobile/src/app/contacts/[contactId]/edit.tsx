export { EditContactRoute as default } from '@/features/contacts/routes';
