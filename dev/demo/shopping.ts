import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import type { Reaction } from '@open-house/contract/favorites/favorite';
import { historyApi } from '@open-house/contract/history/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import type { Person } from '../people';
import { cycle } from './cycle';
import type { Demo } from './demo';

// prettier-ignore
const THOUGHTS: { isFavorite: boolean; reaction?: Reaction; note?: string }[] = [
  { isFavorite: true, reaction: 'like', note: 'Top of the list. Ask how old the roof and the boiler are.' },
  { isFavorite: true },
  { isFavorite: false, reaction: 'dislike', note: 'Too much traffic at the front.' },
  { isFavorite: true, reaction: 'like' },
  { isFavorite: true, note: 'The spare room could be an office. Time the commute on a weekday.' },
];

/** Weighs a few homes, ending with those that they visited. */
async function shop(
  { clock, homes }: Demo,
  buyer: Person,
  count: number,
  variant: number,
): Promise<void> {
  const { items } = await buyer.call(historyApi.mine);
  const seen = new Set([...items, ...homes.all.slice(variant)].map(({ listing }) => listing.id));
  for (const [turn, listingId] of [...[...seen].slice(0, count).entries()].reverse()) {
    const { isFavorite, reaction, note } = cycle(THOUGHTS, variant + turn);
    clock.advance(47 * MINUTE);
    if (isFavorite) await buyer.call(favoritesApi.add, { listingId });
    clock.advance(MINUTE);
    if (reaction) await buyer.call(favoritesApi.react, { listingId, reaction });
    clock.advance(2 * MINUTE);
    if (note) await buyer.call(favoritesApi.saveNote, { listingId, note });
  }
}

/** A price cut follows, so that a digest waits in the buyer's activity list. */
async function saveSearches({ people: { buyer }, homes }: Demo): Promise<void> {
  const { agent, listing } = cycle(homes.all, 11);
  const { city, state } = homes.showcase.listing;
  await buyer.call(savedSearchesApi.save, { city, state, maxPrice: '1200000', minBeds: 3 });
  await buyer.call(savedSearchesApi.save, { state: listing.state, type: listing.type });
  const price = String(Number(listing.price) - 10_000);
  await agent.call(listingsApi.update, { listingId: listing.id, price });
}

export async function addShopping(demo: Demo): Promise<void> {
  const { clock, now, people, homes } = demo;
  for (const [index, buyer] of people.otherBuyers.entries()) {
    clock.set(later(now, -(4 + index * 7) * HOUR));
    await shop(demo, buyer, 2, index);
  }
  clock.set(later(now, -DAY - 6 * HOUR));
  await shop(demo, people.buyer, THOUGHTS.length, 0);

  const { agent, listing } = homes.inContract;
  await agent.call(offerAlertsApi.send, {
    listingId: listing.id,
    message: 'The seller is reviewing an offer. Please send your best and final by 5 PM tomorrow.',
    sellerApproved: true,
  });
  await saveSearches(demo);
}
