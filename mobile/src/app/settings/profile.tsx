export { NameScreen as default } from '@/features/accounts/settings/name-screen';
