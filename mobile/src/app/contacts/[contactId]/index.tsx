export { ContactScreen as default } from '@/features/contacts/contact-screen';
