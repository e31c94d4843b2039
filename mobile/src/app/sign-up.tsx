export { SignUpScreen as default } from '@/features/accounts/sign-in/sign-up-screen';
