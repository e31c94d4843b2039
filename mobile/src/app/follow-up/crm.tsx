export { ConnectCrmRoute as default } from '@/features/follow-ups/routes';
