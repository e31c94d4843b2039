import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const ConnectCrmRoute = routeTo('ConnectCrmScreen', 'Connect a CRM');
export const FollowUpRoute = routeTo('FollowUpScreen', 'Follow-up');
export const TemplateRoute = routeTo('TemplateScreen', 'Follow-up email');
