import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./inbox-screen'));

export const InboxRoute = routeTo('InboxScreen', 'Messages');
