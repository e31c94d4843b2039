import { randomUUID } from 'node:crypto';
import { CONSUMERS, LISTING_AGENTS } from '../../../test/world';

export const scene = ({ visit }) => ({
  allowed: { shopper: CONSUMERS, presentOrFormerHost: LISTING_AGENTS },
  params: { visitId: visit.id },
  inputs: {
    leaveOut: { leftOut: true },
    addGuest: { id: randomUUID(), anonymous: false, guestName: 'Gus Guest', represented: false },
  },
});
