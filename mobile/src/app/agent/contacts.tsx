export { FolderRoute as default } from '@/features/contacts/routes';
