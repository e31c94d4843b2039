export { NewContactScreen as default } from '@/features/contacts/contact-form-screens';
