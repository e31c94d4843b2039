export { PhoneSignInScreen as default } from '@/features/accounts/sign-in/phone-sign-in-screen';
