export { EditContactScreen as default } from '@/features/contacts/edit-contact-screen';
