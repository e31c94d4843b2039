import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));
const TRACKER_TITLE = 'Closing tracker';

export const ClosingRoute = routeTo('ClosingScreen', TRACKER_TITLE);
export const ListingClosingRoute = routeTo('ListingClosingScreen', TRACKER_TITLE);
export const PurchaseRoute = routeTo('PurchaseScreen', 'Track a purchase');
export const ClosingsRoute = routeTo('ClosingsScreen', 'Closings');
export const MortgageRoute = routeTo('MortgageScreen', 'Mortgage clock');
export const MoveRoute = routeTo('MoveScreen', 'Move the closing');

export const ChecklistRoute = routeTo('ChecklistScreen', 'Disclosures');
export const CopyRoute = routeTo('CopyScreen', 'Document');
export const ItemRoute = routeTo('ItemScreen', 'Disclosure');
export const PacketRoute = routeTo('PacketScreen', 'Packet');

export const OffersRoute = routeTo('OffersScreen', 'Offers');
export const OfferRoute = routeTo('OfferScreen', 'Offer');
export const NewOfferRoute = routeTo('NewOfferScreen', 'New offer');
export const ReviseOfferRoute = routeTo('ReviseOfferScreen', 'Revise the offer');
export const SentOffersRoute = routeTo('SentOffersScreen', 'Your offers');
export const SentOfferRoute = routeTo('SentOfferScreen', 'Your offer');
export const NetSheetRoute = routeTo('NetSheetScreen', 'Net sheet');
export const OfferCallRoute = routeTo('OfferCallScreen', 'Call for offers');
