import { NOT_FOUND } from '@open-house/contract/core/errors';
import { later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_CANCELLED, EVENT_ENDED } from '@open-house/contract/events/event-rules';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { BY_REQUEST_ONLY, EVENT_FULL } from '@open-house/contract/rsvps/rsvp-rules';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { emptySchedule } from '../events/schedule.test-data';

const { server, cast } = useTestServer();

let agent, buyer, seller, listing, event, eventId;
beforeEach(async () => {
  const home = await emptySchedule(server, cast);
  ({ agent, buyer, seller, listing } = home);
  event = await cast.event(agent, listing, { ...home.hoursAhead(24), capacity: 1 });
  eventId = event.id;
});

const rsvp = (person) => person.call(rsvpsApi.save, { eventId });
const read = (person) => person.call(eventsApi.get, { eventId });

test('an RSVP counts once, and the selling side sees the count change but not who it is', async () => {
  const live = await openLive(server, seller);
  await rsvp(buyer);
  await rsvp(buyer);
  await expect
    .poll(() => live.messages)
    .toContainEqual({ type: 'changed', topic: 'events', id: expect.any(String) });
  live.close();

  expect((await buyer.call(rsvpsApi.mine)).items).toMatchObject([{ id: eventId, hasRsvp: true }]);
  for (const person of [agent, seller]) {
    const seen = await read(person);
    expect(seen).toMatchObject({ rsvpCount: 1, hasRsvp: false });
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${buyer.id}|${buyer.displayName}`));
  }
});

test('of eight who race for the last place, one gets it', async () => {
  const rivals = await Promise.all(Array.from({ length: 8 }, () => cast.buyer()));
  expect(await refusalsAmong(rivals.map(rsvp))).toEqual(Array(7).fill(EVENT_FULL.code));
  expect(await read(agent)).toMatchObject({ rsvpCount: 1 });
});

test('a cancelled RSVP frees its place, and cannot take it back from another', async () => {
  await rsvp(buyer);
  await buyer.call(rsvpsApi.cancel, { eventId });
  expect((await buyer.call(rsvpsApi.mine)).items).toEqual([]);
  await rsvp(await cast.buyer());
  await expectRefusal(rsvp(buyer), EVENT_FULL);
});

test('capacity never turns anyone away at the door', async () => {
  await rsvp(await cast.buyer());
  server.clock.set(event.start);
  await cast.addGuest(agent, event);
  await expect(cast.checkIn(buyer, event)).resolves.toMatchObject({ eventId });
});

test('RSVPs close at the end time', async () => {
  server.clock.set(event.end);
  await expectRefusal(rsvp(buyer), EVENT_ENDED);
  server.clock.set(later(event.end, -1));
  await rsvp(buyer);
});

test('a cancelled event and a private showing take none', async () => {
  await agent.call(eventsApi.cancel, { eventId });
  await expectRefusal(rsvp(buyer), EVENT_CANCELLED);
  ({ id: eventId } = await cast.event(agent, listing, { type: 'private' }));
  await expectRefusal(rsvp(buyer), NOT_FOUND);
  await expectRefusal(rsvp(seller), BY_REQUEST_ONLY);
});
