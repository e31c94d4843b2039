import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const HostedHomeRoute = routeTo('HostedHomeScreen', 'Host for another agent');
export const ManageRoute = routeTo('ManageScreen', 'Manage listing');
export const NewListingRoute = routeTo('NewListingScreen', 'New listing');
export const PeopleRoute = routeTo('PeopleScreen', 'People');
