import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./calendar-screen'));

export const CalendarRoute = routeTo('CalendarScreen', 'Calendar');
