import { LISTING_AGENTS } from '../../../test/world';

export const scene = ({ visit }) => ({
  allowed: { eventAgent: LISTING_AGENTS },
  params: { visitId: visit.id },
  inputs: { reportAbuse: { reason: 'abuse' }, annotate: { context: 'They came at dusk.' } },
});
