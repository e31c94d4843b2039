import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const OffersRoute = routeTo('OffersScreen', 'Offers');
export const OfferRoute = routeTo('OfferScreen', 'Offer');
export const NewOfferRoute = routeTo('NewOfferScreen', 'New offer');
export const ReviseOfferRoute = routeTo('ReviseOfferScreen', 'Revise the offer');
export const SentOffersRoute = routeTo('SentOffersScreen', 'Your offers');
export const SentOfferRoute = routeTo('SentOfferScreen', 'Your offer');
export const NetSheetRoute = routeTo('NetSheetScreen', 'Net sheet');
export const CallRoute = routeTo('CallScreen', 'Call for offers');
