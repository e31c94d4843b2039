export { NewContactScreen as default } from '@/features/contacts/new-contact-screen';
