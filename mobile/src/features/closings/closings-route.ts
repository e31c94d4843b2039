import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./closings-screen'));

export const ClosingsRoute = routeTo('ClosingsScreen', 'Closings');
