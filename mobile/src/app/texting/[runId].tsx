export { RunRoute as default } from '@/features/contacts/routes';
