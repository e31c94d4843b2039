export { ImportContactsScreen as default } from '@/features/contacts/import-contacts-screen';
