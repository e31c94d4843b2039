export { NetSheetScreen } from '@/features/net-sheets/net-sheet-screen';
export { CallScreen } from '@/features/offer-calls/call-screen';
export { NewOfferScreen } from './new-offer-screen';
export { OfferScreen } from './offer-screen';
export { OffersScreen } from './offers-screen';
export { ReviseOfferScreen } from './revise-offer-screen';
export { SentOfferScreen } from './sent-offer-screen';
export { SentOffersScreen } from './sent-offers-screen';
