export { ThreadRoute as default } from '@/features/messages/routes';
