export { JoinTeamRoute as default } from '@/features/teams/routes';
