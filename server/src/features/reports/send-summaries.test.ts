import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import { spanFrom } from '@open-house/contract/events/span';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { eventTimer } from '../events/timer';

const { server, cast } = useTestServer();

let agent, seller, listing, event;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
});

async function summariesAfter(wait, person = seller) {
  server.clock.advance(wait);
  await server.runJob(eventTimer);
  return takeNotices(server, person, 'event_summary');
}

test('each seller gets one summary when the door closes', async () => {
  const partner = await cast.seller(agent, listing);
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event);
  await cast.addGuest(agent, event);
  expect(await summariesAfter(HOUR)).toEqual([]);

  const summary = {
    title: 'Your open house had 2 visits',
    body: '12 Elm Street: 1 response · 4.0 of 5 overall · 100% say the price is fair or low',
  };
  expect(await summariesAfter(2 * HOUR)).toMatchObject([summary]);
  expect(await summariesAfter(DAY, partner)).toMatchObject([summary]);
  expect(await summariesAfter(DAY)).toEqual([]);
});

test("the home's agents get it too, but for the one who hosted", async () => {
  const coAgent = await cast.coAgent(agent, listing);
  expect(await summariesAfter(3 * HOUR, coAgent)).toMatchObject([
    { title: 'Your open house had no visits' },
  ]);
  expect(await summariesAfter(0, agent)).toEqual([]);
});

test('an early end brings it forward', async () => {
  await agent.call(eventsApi.end, { eventId: event.id });
  expect(await summariesAfter(EVENT_GRACE + 1)).toMatchObject([
    { title: 'Your open house had no visits' },
  ]);
  expect(await summariesAfter(DAY)).toEqual([]);
});

test('it follows a move, and never comes for a cancelled event or a showing', async () => {
  const inDays = (days) => spanFrom(later(server.clock.now(), days * DAY), HOUR);
  await agent.call(eventsApi.cancel, { eventId: event.id });
  await cast.event(agent, listing, { type: 'private' });
  const { id: eventId } = await cast.event(agent, listing, inDays(1));
  await agent.call(eventsApi.update, { eventId, ...inDays(2) });
  expect(await summariesAfter(2 * DAY)).toEqual([]);
  expect(await summariesAfter(2 * HOUR)).toMatchObject([{ data: { eventId } }]);
});
