import { LISTING_AGENTS, SIGNED_IN } from '../../../test/world';

export const scene = () => ({
  allowed: { listingEditor: LISTING_AGENTS, signedInViewer: SIGNED_IN },
  inputs: { update: { price: '490000' } },
});
