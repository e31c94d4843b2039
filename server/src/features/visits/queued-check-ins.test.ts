import { randomUUID } from 'node:crypto';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { FOR_ANOTHER_VISIT } from '@open-house/contract/feedback/feedback';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { NOT_LIVE, TOO_EARLY, TOO_FAR } from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

const start = later(TEST_START, 5 * DAY);

let agent, listing, event, buyer;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  listing = await cast.listing(agent);
  event = await cast.event(agent, listing, { start });
});

const attendees = async () => (await agent.call(visitsApi.attendees, { eventId: event.id })).items;

describe("a buyer's", () => {
  const checkedInAt = later(start, -30 * MINUTE);

  test('made up to 30 minutes early, it waits for the start and counts from then', async () => {
    server.clock.set(later(start, -1));
    await expectRefusal(cast.checkIn(buyer, event, { checkedInAt }), TOO_EARLY);
    server.clock.set(later(start, DAY));
    await expectRefusal(
      cast.checkIn(buyer, event, { checkedInAt: later(checkedInAt, -1) }),
      NOT_LIVE,
    );
    await cast.checkIn(buyer, event, { checkedInAt });
    await cast.feedback(buyer, event, { createdAt: checkedInAt });
    expect(await attendees()).toMatchObject([{ checkedInAt: start, feedback: { overall: 4 } }]);
  });

  test('made early, it does not wait for an event that is then cancelled', async () => {
    server.clock.set(later(start, -MINUTE));
    await agent.call(eventsApi.cancel, { eventId: event.id });
    await expectRefusal(cast.checkIn(buyer, event, { checkedInAt }), NOT_LIVE);
  });

  test('by position, it is judged against the pin as it then was', async () => {
    const atOldPin = { qrToken: undefined, location: { lat: HOME.lat, lng: HOME.lng } };
    server.clock.set(later(start, MINUTE));
    await agent.call(listingsApi.update, { listingId: listing.id, ...HOME, lat: HOME.lat + 0.01 });
    await expectRefusal(cast.checkIn(buyer, event, atOldPin), TOO_FAR);
    await cast.checkIn(buyer, event, { ...atOldPin, checkedInAt: start });
    expect(await attendees()).toHaveLength(1);
  });

  test('feedback that was written for a refused check-in never joins the named one', async () => {
    server.clock.set(start);
    await cast.checkIn(buyer, event, { anonymous: false });
    await expectRefusal(cast.feedback(buyer, event, { visitId: randomUUID() }), FOR_ANOTHER_VISIT);
    expect(await attendees()).toMatchObject([{ label: 'Bea Buyer', feedback: null }]);
  });
});

describe("a host's", () => {
  test('nobody is added until 30 minutes before the start', async () => {
    await expectRefusal(cast.addGuest(agent, event, { checkedInAt: TEST_START }), NOT_LIVE);
    server.clock.set(later(start, -30 * MINUTE));
    await cast.addGuest(agent, event);
    expect(await attendees()).toHaveLength(1);
  });

  test('what has waited on the device is kept, even if the event is now days away', async () => {
    server.clock.advance(MINUTE);
    await cast.addGuest(agent, event, { checkedInAt: TEST_START });
    expect(await attendees()).toHaveLength(1);
  });

  test("a paper sheet that is typed in days later is in the report of the event's day", async () => {
    server.clock.set(later(start, 2 * DAY));
    await cast.addGuest(agent, event, { checkedInAt: server.clock.now() });
    const thatDay = { listingId: listing.id, from: '2037-03-06', to: '2037-03-06' };
    expect((await agent.call(reportsApi.preview, thatDay)).summary.visits).toBe(1);
  });
});
