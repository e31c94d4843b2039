import { LISTING_AGENTS } from '../../../test/world';

export const scene = () => ({
  allowed: { listingEditor: LISTING_AGENTS },
  inputs: { update: { price: '490000' } },
});
