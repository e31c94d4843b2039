export { EditContactScreen as default } from '@/features/contacts/contact-form-screens';
