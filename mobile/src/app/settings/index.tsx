export { SettingsScreen as default } from '@/features/accounts/settings/settings-screen';
