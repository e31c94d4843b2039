import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));
const TRACKER_TITLE = 'Closing tracker';

export const ClosingRoute = routeTo('ClosingScreen', TRACKER_TITLE);
export const ListingClosingRoute = routeTo('ListingClosingScreen', TRACKER_TITLE);
export const PurchaseRoute = routeTo('PurchaseScreen', 'Track a purchase');
