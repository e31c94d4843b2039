import { DAY, dayOf, HOUR, later } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import type { Demo, DemoHome } from './demo';

export async function addReports({ clock, now, homes, people }: Demo): Promise<void> {
  async function send(
    { agent, listing }: DemoHome,
    ago: number,
    days: number,
    note: string,
  ): Promise<void> {
    clock.set(later(now, -ago));
    const from = dayOf(later(clock.now(), (1 - days) * DAY), listing.timeZone);
    await agent.call(reportsApi.send, { listingId: listing.id, from, note });
  }

  for (const [index, buyer] of people.otherBuyers.entries()) {
    const { listing } = index % 3 === 0 ? homes.inContract : homes.showcase;
    clock.set(later(now, -(index + 2) * DAY));
    await buyer.call(favoritesApi.add, { listingId: listing.id });
  }

  await send(
    homes.showcase,
    9 * DAY,
    14,
    'Two weekends in, and more people came the second time. I would hold the price for now.',
  );
  await send(
    homes.inContract,
    DAY,
    30,
    'Here is everyone who came through, for your records. Thank you for keeping the house ready.',
  );
  await send(
    homes.showcase,
    3 * HOUR,
    30,
    "Traffic is steady. Buyers love the kitchen and the garden. The upstairs bath comes up often, so let's talk about a small credit before the next open house.",
  );
}
