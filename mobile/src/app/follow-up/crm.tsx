export { ConnectCrmRoute as default } from '@/features/contacts/routes';
