export { DeleteAccountScreen as default } from '@/features/accounts/settings/delete-account-screen';
