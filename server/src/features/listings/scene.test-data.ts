import { AGENTS, CONSUMERS, EVERYONE } from '../../../test/world';

export const scene = () => ({
  allowed: { listingViewer: EVERYONE, listingOwner: [...AGENTS, ...CONSUMERS] },
  inputs: { update: { price: '490000' } },
});
