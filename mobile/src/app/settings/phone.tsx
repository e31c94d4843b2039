export { PhoneScreen as default } from '@/features/accounts/settings/phone-screen';
