export { InboxRoute as default } from '@/features/messages/inbox-route';
