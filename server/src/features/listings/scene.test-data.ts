import { AGENTS, CONSUMERS, EVERYONE } from '../../../test/world';

export const scene = () => ({
  allowed: { listingViewer: EVERYONE, consumerOrVerifiedAgent: [...AGENTS, ...CONSUMERS] },
  inputs: { update: { price: '490000' } },
});
