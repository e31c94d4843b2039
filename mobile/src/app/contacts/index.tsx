export { FolderScreen as default } from '@/features/contacts/folder-screen';
