import { later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();
const METERS_PER_DEGREE = 111_195;
const NONE_LIVE = 'No open house is live near you.';

let agent, buyer;
beforeAll(async () => {
  [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
});

// Each test has a street of its own, far from the others' homes.
let street = HOME.lat;
beforeEach(() => {
  street += 0.1;
});

const upTheStreet = (meters) => ({ lat: street + meters / METERS_PER_DEGREE, lng: HOME.lng });
const doorAt = async (meters, plan, facts) =>
  cast.event(agent, await cast.listing(agent, { ...upTheStreet(meters), ...facts }), plan);
const nearestTo = async (meters, person = buyer) =>
  (await person.call(visitsApi.nearestDoor, upTheStreet(meters))).eventId;

test('of two open houses on one street, it is the nearer', async () => {
  const [first, second] = [await doorAt(0), await doorAt(150)];
  expect([await nearestTo(70), await nearestTo(80)]).toEqual([first.id, second.id]);
});

test('past 200 m it gives the distance, and far away it says that none is live', async () => {
  const { id } = await doorAt(0);
  expect(await nearestTo(199)).toBe(id);
  await expect(nearestTo(200.9)).rejects.toThrow("You're 201 m away");
  await expect(nearestTo(5000)).rejects.toThrow(NONE_LIVE);
});

test('an event counts from its start until 30 minutes after its end', async () => {
  const { id, start, end } = await doorAt(0, { start: later(server.clock.now(), MINUTE) });
  await expect(nearestTo(0)).rejects.toThrow(NONE_LIVE);
  for (const moment of [start, later(end, 30 * MINUTE - 1)]) {
    server.clock.set(moment);
    expect(await nearestTo(0)).toBe(id);
  }
  server.clock.advance(1);
  await expect(nearestTo(0)).rejects.toThrow(NONE_LIVE);
});

test("a cancelled event and a draft's are passed over, and a private showing is only its guest's", async () => {
  await agent.call(eventsApi.cancel, { eventId: (await doorAt(0)).id });
  await doorAt(10, {}, { status: 'draft' });
  const showing = await doorAt(20, { type: 'private' });
  const invited = await cast.buyer();
  await server.db
    .insertInto('rsvps')
    .values({ eventId: showing.id, buyerId: invited.id, createdAt: server.clock.now() })
    .execute();

  await expect(nearestTo(0)).rejects.toThrow(NONE_LIVE);
  expect(await nearestTo(0, invited)).toBe(showing.id);
});
