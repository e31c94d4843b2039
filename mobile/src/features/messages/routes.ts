import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const ThreadRoute = routeTo('ThreadScreen', 'Messages');
export const ShareNameRoute = routeTo('ShareNameScreen', 'Share my name');
