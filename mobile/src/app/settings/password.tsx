export { CredentialsScreen as default } from '@/features/accounts/settings/credentials-screen';
