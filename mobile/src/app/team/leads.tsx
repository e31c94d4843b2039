export { TeamLeadsRoute as default } from '@/features/teams/routes';
