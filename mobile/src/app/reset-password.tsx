export { ResetPasswordScreen as default } from '@/features/accounts/sign-in/reset-password-screen';
