export { ShareNameRoute as default } from '@/features/messages/routes';
