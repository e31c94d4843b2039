export { AlertScreen as default } from '@/features/safety/alert-screen';
