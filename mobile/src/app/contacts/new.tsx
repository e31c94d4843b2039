export { NewContactRoute as default } from '@/features/contacts/routes';
