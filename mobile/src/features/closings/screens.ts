export { ClosingScreen } from './closing-screen';
export { ListingClosingScreen } from './listing-closing-screen';
export { PurchaseScreen } from './purchase-screen';
export { ClosingsScreen } from './closings-screen';
export { MortgageScreen } from './mortgage-screen';
export { MoveScreen } from './move-screen';
// A closing lists its home's disclosures.
export { ChecklistScreen } from '@/features/compliance/checklist-screen';
export { CopyScreen } from '@/features/compliance/copy-screen';
export { ItemScreen } from '@/features/compliance/item-screen';
export { PacketScreen } from '@/features/packets/packet-screen';
// A closing starts from an offer, and names the backups.
export { NetSheetScreen } from '@/features/net-sheets/net-sheet-screen';
export { OfferCallScreen } from '@/features/offer-calls/offer-call-screen';
export { NewOfferScreen } from '@/features/offers/new-offer-screen';
export { OfferScreen } from '@/features/offers/offer-screen';
export { OffersScreen } from '@/features/offers/offers-screen';
export { ReviseOfferScreen } from '@/features/offers/revise-offer-screen';
export { SentOfferScreen } from '@/features/offers/sent-offer-screen';
export { SentOffersScreen } from '@/features/offers/sent-offers-screen';
export { OpenOffersRow } from '@/features/offers/open-offers-row';
