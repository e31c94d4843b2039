import { randomUUID } from 'node:crypto';
import { CONSUMERS } from '../../../test/world';

export const scene = () => ({
  allowed: { shopper: CONSUMERS, presentOrFormerHost: ['agent'] },
  inputs: {
    addGuest: { id: randomUUID(), anonymous: false, guestName: 'Gus Guest', represented: false },
  },
});
