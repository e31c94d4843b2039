import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const JoinTeamRoute = routeTo('JoinTeamScreen', 'Join a team');
export const TeamLeadsRoute = routeTo('TeamLeadsScreen', 'Leads');
export const TeamRoute = routeTo('TeamScreen', 'Team');
