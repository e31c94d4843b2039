import { randomUUID } from 'node:crypto';
import { CONSUMERS } from '../../../test/world';

export const scene = ({ visit }) => ({
  allowed: { shopper: CONSUMERS, presentOrFormerHost: ['agent'] },
  params: { visitId: visit.id },
  inputs: {
    leaveOut: { leftOut: true },
    addGuest: { id: randomUUID(), anonymous: false, guestName: 'Gus Guest', represented: false },
  },
});
