export { TeamLeadsScreen } from '@/features/leads/team-leads-screen';
export { JoinTeamScreen } from './join-team-screen';
export { TeamScreen } from './team-screen';
