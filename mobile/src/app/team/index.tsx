export { TeamRoute as default } from '@/features/teams/routes';
