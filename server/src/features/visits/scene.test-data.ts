import { randomUUID } from 'node:crypto';

export const scene = () => ({
  allowed: { presentOrFormerHost: ['agent'] },
  inputs: {
    addGuest: { id: randomUUID(), anonymous: false, guestName: 'Gus Guest', represented: false },
  },
});
