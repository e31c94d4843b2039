export { ConfirmEmailScreen as default } from '@/features/accounts/email/confirm-email-screen';
