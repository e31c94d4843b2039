export { FollowUpRoute as default } from '@/features/contacts/routes';
