import { HOUR, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { comingDays, comingWeekendDays, OPEN_HOUSE_LENGTH } from '@open-house/contract/events/days';
import { spanFrom } from '@open-house/contract/events/span';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { Person } from '../people';
import { cycle } from './cycle';
import type { Demo, DemoHome } from './demo';

/** So many days ahead, by the clocks of the demo agent's town. */
export function inDays({ now, homes }: Demo, days: number, time: string): Instant {
  const { timeZone } = homes.showcase.listing;
  return fromWallClock(`${comingDays(now, timeZone, days + 1)[days]}T${time}`, timeZone);
}

async function addRsvps({ people, comingEvents }: Demo): Promise<void> {
  for (const [index, { id: eventId }] of comingEvents.slice(0, 8).entries()) {
    const guests = people.otherBuyers.slice(index, index + cycle([9, 4, 2], index));
    if (index === 1) guests.push(people.buyer);
    await Promise.all(guests.map((guest) => guest.call(rsvpsApi.save, { eventId })));
  }
}

async function addRequests(demo: Demo): Promise<void> {
  const { clock, homes, people } = demo;
  const { showcase } = homes;
  const otherBuyer = (number: number): Person => cycle(people.otherBuyers, number);

  async function ask(
    buyer: Person,
    { listing }: DemoHome,
    slots: Instant[],
    note?: string,
  ): Promise<string> {
    clock.advance(25 * MINUTE);
    return (await buyer.call(showingsApi.request, { listingId: listing.id, slots, note })).id;
  }

  const slot = inDays(demo, 2, '17:30');
  await showcase.agent.call(showingsApi.confirm, {
    requestId: await ask(
      people.buyer,
      showcase,
      [inDays(demo, 1, '18:00'), slot],
      'A second look, with my parents.',
    ),
    slot,
  });
  const another = cycle(homes.all, 2);
  await another.agent.call(showingsApi.suggest, {
    requestId: await ask(people.buyer, another, [inDays(demo, 3, '09:00')]),
    slot: inDays(demo, 3, '10:00'),
  });

  const threeTimes = [slot, inDays(demo, 3, '17:00'), inDays(demo, 5, '10:00')];
  await ask(otherBuyer(1), showcase, threeTimes, 'Could we see the basement and the attic too?');
  await ask(otherBuyer(2), showcase, [inDays(demo, 1, '16:30'), inDays(demo, 4, '16:30')]);
}

async function addSellerPlans(demo: Demo): Promise<void> {
  const { now, people, homes } = demo;
  const { id: listingId, timeZone } = homes.showcase.listing;
  await people.seller.call(proposalsApi.block, {
    listingId,
    ...spanFrom(inDays(demo, 1, '08:00'), 2 * HOUR),
  });
  const start = fromWallClock(`${comingWeekendDays(now, timeZone).at(-1)}T11:00`, timeZone);
  await people.seller.call(proposalsApi.propose, {
    listingId,
    ...spanFrom(start, OPEN_HOUSE_LENGTH),
    note: "We're away that weekend, so the house is all yours.",
  });
}

export async function addScheduling(demo: Demo): Promise<void> {
  demo.clock.set(later(demo.now, -3 * HOUR));
  await addRsvps(demo);
  await addRequests(demo);
  await addSellerPlans(demo);
}
