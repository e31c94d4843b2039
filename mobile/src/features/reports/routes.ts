import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const DashboardRoute = routeTo('DashboardScreen', 'Dashboard');
export const ListingActivityRoute = routeTo('ListingActivityScreen', 'Visitors and feedback');
export const ReportBuilderRoute = routeTo('ReportBuilderScreen', 'Report builder');
export const ReportRoute = routeTo('ReportScreen', 'Seller report');
