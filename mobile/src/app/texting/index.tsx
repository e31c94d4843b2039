export { TextingRoute as default } from '@/features/contacts/routes';
