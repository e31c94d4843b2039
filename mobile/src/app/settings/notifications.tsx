export { PreferencesScreen as default } from '@/features/notifications/preferences-screen';
