import { randomUUID } from 'node:crypto';
import { addDays } from '@open-house/contract/core/days';
import { DAY, dayOf, HOUR, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import type { Opinions } from '@open-house/contract/feedback/feedback';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { cycle } from './cycle';
import type { DemoHome, DemoHomes, DemoStage } from './demo';

// prettier-ignore
export const OPINIONS: (Opinions | null)[] = [
  { overall: 5, condition: 4, priceOpinion: 'fair', interest: 'strong', comment: 'The light in the kitchen is wonderful. We would like a second look.' },
  { overall: 4, condition: 4, priceOpinion: 'high', interest: 'maybe', tags: ['price', 'systems'], comment: 'Great street, but a little above what similar homes sold for.' },
  null,
  { overall: 4, condition: 3, priceOpinion: 'fair', interest: 'maybe', tags: ['condition', 'systems'], comment: 'Good bones. The upstairs bath needs work.' },
  { overall: 5, condition: 5, priceOpinion: 'low', interest: 'strong', comment: 'Move-in ready, and the garden sold us.' },
  { overall: 3, condition: 4, priceOpinion: 'high', interest: 'none', tags: ['layout'], comment: 'The bedrooms are smaller than we need.' },
  { overall: 4, condition: 5, priceOpinion: 'fair', interest: 'maybe' },
];

/** Days after Saturday, and a time. One host can take them all. */
const WEEKEND_SLOTS: [number, string][] = [
  [1, '13:00'],
  [0, '10:00'],
  [1, '10:30'],
  [0, '13:00'],
  [0, '15:30'],
  [1, '15:30'],
];

/** In the home's own zone. Week 0 is the coming weekend, and a slot past its last is on the next. */
export function weekendStart(
  now: Instant,
  { listing: { timeZone } }: DemoHome,
  week: number,
  slot: number,
): Instant {
  const today = dayOf(now, timeZone);
  const daysToSaturday = ((12 - new Date(today).getUTCDay()) % 7) + 1;
  const weeks = week + Math.floor(slot / WEEKEND_SLOTS.length);
  const [days, time] = cycle(WEEKEND_SLOTS, slot);
  return fromWallClock(`${addDays(today, daysToSaturday + weeks * 7 + days)}T${time}`, timeZone);
}

/** Each of an agent's homes has a slot of its own, so that nobody hosts in two places at once. */
const slotOf = (home: DemoHome, homes: DemoHome[]): number =>
  homes.filter(({ agent }) => agent === home.agent).indexOf(home);

function publish({ agent, listing }: DemoHome, start: Instant, capacity?: number): Promise<Event> {
  return agent.call(eventsApi.create, {
    listingId: listing.id,
    type: 'open_house',
    start,
    end: later(start, 2 * HOUR),
    capacity,
  });
}

async function holdOpenHouse(
  { clock, people }: DemoStage,
  home: DemoHome,
  start: Instant,
  visitorNumbers: number[],
): Promise<void> {
  clock.set(later(start, -3 * DAY));
  const { id: eventId, qrToken } = await publish(home, start);
  for (const number of visitorNumbers.filter((one) => one % 4 !== 0)) {
    await cycle(people.otherBuyers, number).call(rsvpsApi.save, { eventId });
  }
  clock.set(start);
  for (const number of visitorNumbers) {
    const visitor = cycle([people.buyer, ...people.otherBuyers], number);
    const phone = `617-555-01${50 + (number % (people.otherBuyers.length + 1))}`;
    clock.advance(cycle([4, 9, 6], number) * MINUTE);
    await visitor.call(visitsApi.checkIn, {
      id: randomUUID(),
      eventId,
      qrToken,
      anonymous: number % 3 === 0,
      phone,
      textConsent: number % 7 !== 0,
    });
    clock.advance(7 * MINUTE);
    const opinions = cycle(OPINIONS, number);
    if (opinions) await visitor.call(feedbackApi.save, { eventId, ...opinions });
  }
}

const range = (from: number, count: number): number[] =>
  Array.from({ length: count }, (_, step) => from + step);

/** Holds the past weekends' open houses, and gives the coming ones. */
export async function addOpenHouses(
  stage: DemoStage,
  { all, inContract }: DemoHomes,
): Promise<Event[]> {
  const { now, clock } = stage;
  for (const [index, home] of all.slice(0, 8).entries()) {
    const crowds = index < 2 ? [4, 7, 6] : [cycle([3, 5, 2], index)];
    let nextVisitor = index * 4 + 3;
    for (const [turn, crowd] of crowds.entries()) {
      const start = weekendStart(
        later(now, -2 * DAY),
        home,
        turn - crowds.length,
        slotOf(home, all),
      );
      await holdOpenHouse(stage, home, start, range(nextVisitor, crowd));
      nextVisitor += crowd;
    }
  }
  clock.set(later(now, -DAY));
  const opening = all.filter((home, index) => home !== inContract && index % 4 !== 3);
  return Promise.all(
    opening.map((home, index) =>
      publish(
        home,
        weekendStart(now, home, 0, slotOf(home, opening)),
        cycle([undefined, 20], index),
      ),
    ),
  );
}
