import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { NO_OPEN_HOUSES } from '@open-house/contract/tours/refusals';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { announce } from '../../live/announce';
import { moveIn } from '../households/household.test-data';
import { onTheRoad, outline } from './tour.test-data';

const { server, cast } = useTestServer();

const START = later(TEST_START, DAY);
const at = (minutes) => later(START, minutes * MINUTE);

let lister, ownAgent, buyer;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [lister, ownAgent] = await Promise.all([cast.agent(), cast.agent()]);
  buyer = await cast.buyer({ agentCode: ownAgent.agentCode });
});

async function saveHome(step, opens, closes, agent = lister) {
  const listing = await cast.listing(agent, onTheRoad(step));
  await buyer.call(favoritesApi.add, { listingId: listing.id });
  const event = await cast.event(agent, listing, { start: at(opens), end: at(closes) });
  return { listing, eventId: event.id };
}

const planUntil = async (minutes) =>
  (await buyer.call(toursApi.planOpenHouses, { start: START, end: at(minutes) })).id;
const planOf = async (tourId) => outline(await buyer.call(toursApi.get, { tourId }), START);

test('saved homes are fitted into the hours, and each that cannot fit says why', async () => {
  await expectRefusal(planUntil(90), NO_OPEN_HOUSES);
  await saveHome(1, 0, 120);
  await saveHome(2, 0, 120);
  await saveHome(3, 0, 30);
  await saveHome(4, 120, 240);
  await saveHome(30, 0, 120);
  await planUntil(200);
  const tour = await buyer.call(toursApi.get, { tourId: await planUntil(90) });
  expect(outline(tour, START).slice(0, 3)).toEqual([
    '3 Long Road 0 open_house',
    '2 Long Road 30 open_house',
    '1 Long Road 60 open_house',
  ]);
  expect(tour.stops.slice(3).map(({ remark }) => remark)).toEqual([
    'Open 1–3 PM. You could only see it by missing another.',
    'Open 3–5 PM, which leaves no time in your hours.',
  ]);
  expect((await buyer.call(toursApi.list, {})).items).toHaveLength(1);
});

test('on the day, a change or a delay moves only what is still ahead', async () => {
  await saveHome(1, 0, 30);
  const second = await saveHome(2, 0, 120);
  await saveHome(3, 0, 120);
  await saveHome(4, 0, 120);
  const tourId = await planUntil(120);
  server.clock.set(at(15));
  await lister.call(eventsApi.cancel, second);
  await server.runJobs();
  expect(await planOf(tourId)).toEqual([
    '1 Long Road 0 open_house',
    '3 Long Road 35 open_house',
    '4 Long Road 65 open_house',
    '2 Long Road out left_out',
  ]);
  expect(await noticesOf(server, buyer, 'tour_changed')).toHaveLength(1);

  server.clock.set(at(25));
  await buyer.call(toursApi.sayLate, { tourId, lateMinutes: 15, lateFor: at(35) });
  expect((await planOf(tourId)).slice(0, 3)).toEqual([
    '1 Long Road 0 open_house',
    '3 Long Road 50 open_house',
    '4 Long Road 80 open_house',
  ]);
  expect(await noticesOf(server, ownAgent, 'tour_changed')).toEqual([]);
});

async function sellingSideOfAStop() {
  const secret = await saveHome(2, 0, 120, ownAgent);
  const housemate = await cast.seller(ownAgent, secret.listing);
  await moveIn(housemate, buyer);
  return { secret, insiders: [ownAgent, housemate] };
}

test("a home's selling side reads the same plan with that stop as without it", async () => {
  await saveHome(1, 0, 30);
  await saveHome(3, 0, 120);
  await saveHome(4, 0, 120);
  const { secret, insiders } = await sellingSideOfAStop();

  async function everythingSeen() {
    server.clock.set(TEST_START);
    const tourId = await planUntil(95);
    server.clock.set(at(-5));
    await buyer.call(toursApi.sayLate, { tourId, lateMinutes: 10, lateFor: at(0) });
    const replies = await Promise.all(
      insiders.flatMap(({ call }) => [
        call(toursApi.get, { tourId }),
        call(toursApi.list, { buyerId: buyer.id }),
        call(calendarApi.entries, {}),
      ]),
    );
    return {
      own: await planOf(tourId),
      theirs: JSON.stringify(replies).replaceAll(/"[^"]*[\da-f-]{36}"/g, 'id'),
    };
  }
  const withStop = await everythingSeen();
  await buyer.call(favoritesApi.remove, { listingId: secret.listing.id });
  const without = await everythingSeen();
  expect(withStop.own).toContain('2 Long Road 40 open_house');
  expect(withStop.own).toContain('4 Long Road out left_out');
  expect(withStop.theirs).toEqual(without.theirs);
});

test('nor do they get a hint or a notice about that stop, or find a plan that has no other', async () => {
  const { secret, insiders } = await sellingSideOfAStop();
  const lives = await Promise.all(insiders.map((insider) => openLive(server, insider)));
  const alone = await planUntil(120);
  for (const { call } of insiders) {
    await expectRefusal(call(toursApi.get, { tourId: alone }), NOT_FOUND);
    expect((await call(toursApi.list, { buyerId: buyer.id })).items).toEqual([]);
  }

  await saveHome(1, 0, 120);
  const tourId = await planUntil(120);
  await ownAgent.call(eventsApi.update, { ...secret, start: at(60), end: at(180) });
  await server.runJobs();
  const { stops } = await buyer.call(toursApi.get, { tourId });
  server.clock.set(at(40));
  await buyer.call(toursApi.sayLate, { tourId, lateMinutes: 10, lateFor: at(60) });
  await buyer.call(toursApi.removeStop, { tourId, stopId: stops[1].id });
  expect(await planOf(tourId)).toEqual(['1 Long Road 0 open_house']);

  for (const [index, live] of lives.entries()) {
    await announce(server, 'admin', [insiders[index].id]);
    await expect.poll(() => live.messages).toContainEqual({ type: 'changed', topic: 'admin' });
    // The one that came when the second plan was made.
    expect(live.messages.filter(({ topic }) => topic === 'tours')).toHaveLength(1);
    expect(await noticesOf(server, insiders[index], 'tour_changed')).toEqual([]);
    live.close();
  }
});
