export { FollowUpRoute as default } from '@/features/follow-ups/routes';
