import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import { householdsApi } from '@open-house/contract/households/endpoints';
import { cycle } from './cycle';
import type { Demo } from './demo';
import { DEMO_EMAILS, registerConfirmed } from './people';

const VOTES: { reaction: Reaction; note?: string }[] = [
  { reaction: 'like', note: 'I could see us here. The yard sold me.' },
  { reaction: 'like' },
  { reaction: 'dislike', note: 'Lovely, but an hour from work.' },
];

/** The demo buyer's partner joins them, votes on their favorites and saves one more. */
export async function addHousehold({ server, clock, now, people, homes }: Demo): Promise<void> {
  clock.set(later(now, -20 * HOUR));
  const partner = await registerConfirmed(server, {
    role: 'buyer',
    displayName: 'Rohan Shah',
    email: DEMO_EMAILS.coBuyer,
  });
  await partner.call(householdsApi.join, await people.buyer.call(householdsApi.invite));

  const { items } = await partner.call(favoritesApi.list);
  for (const [turn, { listing }] of items.entries()) {
    const { reaction, note } = cycle(VOTES, turn);
    clock.advance(6 * MINUTE);
    await partner.call(favoritesApi.react, { listingId: listing.id, reaction });
    if (note) await partner.call(favoritesApi.saveNote, { listingId: listing.id, note });
  }
  await partner.call(favoritesApi.add, { listingId: cycle(homes.all, 8).listing.id });
}
