import { listingsApi } from '@open-house/contract/listings/endpoints';

export const morning = ({ agent, listing }) =>
  agent.call(listingsApi.update, { listingId: listing.id, price: '489000' });
