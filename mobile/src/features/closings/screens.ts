export { ClosingScreen } from './closing-screen';
export { ListingClosingScreen } from './listing-closing-screen';
export { PurchaseScreen } from './purchase-screen';
