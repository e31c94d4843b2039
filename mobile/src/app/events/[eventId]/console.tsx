export { ConsoleScreen as default } from '@/features/hosting/console-screen';
