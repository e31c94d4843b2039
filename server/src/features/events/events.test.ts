import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { INVALID, NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import {
  ALREADY_OVER,
  OFF_THE_MARKET,
  SHOWING_OVERLAPS,
} from '@open-house/contract/events/event-rules';
import { spanFrom } from '@open-house/contract/events/span';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { emptySchedule } from './schedule.test-data';

const { server, cast } = useTestServer();

let agent, buyer, seller, listing, listingId, hoursAhead;
beforeEach(async () => {
  ({ agent, buyer, seller, listing, listingId, hoursAhead } = await emptySchedule(server, cast));
});

const publish = (plan) => cast.event(agent, listing, plan);
const read = (reader, { id }) => reader.call(eventsApi.get, { eventId: id });
const idsIn = ({ items }) => items.map(({ id }) => id);

test('an event is live from its start until 30 minutes after its end', async () => {
  const event = await publish(hoursAhead(1));
  const statuses = [];
  const closing = later(event.end, 30 * MINUTE);
  for (const moment of [later(event.start, -1), event.start, later(closing, -1), closing]) {
    server.clock.set(moment);
    statuses.push((await read(buyer, event)).status);
  }
  expect(statuses).toEqual(['scheduled', 'live', 'live', 'ended']);
});

test('it may start in the past if it has not ended, and must end after it starts', async () => {
  await expectRefusal(publish(hoursAhead(-1)), ALREADY_OVER);
  expect(await publish(hoursAhead(-1, HOUR + 1))).toMatchObject({ status: 'live' });
  await expect(publish(hoursAhead(1, 0))).rejects.toMatchObject({
    code: INVALID.code,
    fields: { end: 'End time must be after start time.' },
  });
});

test('the seller is told of it, and only the host gets the ways in at the door', async () => {
  const event = await publish(hoursAhead(24));
  expect(await noticesOf(server, seller, 'event_scheduled')).toMatchObject([
    { data: { listingId, eventId: event.id } },
  ]);
  expect(event.checkInUrl).toContain(event.qrToken);
  for (const reader of [seller, buyer, cast.stranger]) {
    const replies = [
      await read(reader, event),
      await reader.call(listingDetailsApi.get, { listingId }),
    ];
    expect(JSON.stringify(replies)).not.toMatch(/qrToken|checkIn/);
  }
});

test("private showings, and a draft's events, are seen only by those involved", async () => {
  const draft = await cast.listing(agent, { status: 'draft' });
  const showing = await publish({ type: 'private' });
  for (const event of [showing, await cast.event(agent, draft)]) {
    await expectRefusal(read(buyer, event), NOT_FOUND);
    await expectRefusal(cast.stranger.call(eventsApi.calendar, { eventId: event.id }), NOT_FOUND);
  }
  expect((await buyer.call(listingDetailsApi.get, { listingId })).events).toEqual([]);
  expect(await read(seller, showing)).toMatchObject({ viewerPart: 'seller' });
});

test('private showings of one home may touch, but not overlap', async () => {
  const { end } = await publish({ type: 'private', ...hoursAhead(1) });
  await expectRefusal(publish({ type: 'private', start: later(end, -1) }), SHOWING_OVERLAPS);
  await publish({ type: 'private', start: end });
  await publish({ type: 'open_house', ...hoursAhead(1) });
});

test('a home under offer takes events, and one that is withdrawn does not', async () => {
  await agent.call(listingsApi.update, { listingId, status: 'under_offer' });
  await publish();
  await agent.call(listingsApi.update, { listingId, status: 'withdrawn' });
  await expectRefusal(publish(), OFF_THE_MARKET);
});

test("a listing's events part into coming and past", async () => {
  const [ended, live, cancelled, coming] = await Promise.all(
    [0, 2, 4, 6].map((hours) => publish(hoursAhead(hours))),
  );
  await agent.call(eventsApi.cancel, { eventId: cancelled.id });
  server.clock.advance(2 * HOUR);
  const list = async (when) => idsIn(await seller.call(eventsApi.ofListing, { listingId, when }));
  expect(await list('coming')).toEqual([live.id, coming.id]);
  expect(await list('past')).toEqual([cancelled.id, ended.id]);
});

test("a host's list reaches 12 hours back and 7 days ahead, and outlasts their verification", async () => {
  const first = await publish(hoursAhead(0));
  const edge = later(first.end, 12 * HOUR);
  const last = await publish(spanFrom(later(edge, 7 * DAY - 1), HOUR));
  server.clock.set(later(edge, -1));
  expect((await agent.call(eventsApi.hosting)).items).toMatchObject([{ qrToken: first.qrToken }]);

  server.clock.set(edge);
  await cast.setAgentStatus(agent, 'pending');
  const hosted = await agent.call(eventsApi.hosting);
  expect(idsIn(hosted)).toEqual([last.id]);
  expect(hosted.items[0].qrToken).toBeUndefined();
});

test("a time clashes with the agent's events, their clients' showings and blocked times", async () => {
  const elsewhere = await cast.event(
    agent,
    await cast.listing(agent, { address: '9 Oak Lane' }),
    hoursAhead(1),
  );
  await seller.call(proposalsApi.block, { listingId, ...hoursAhead(2) });
  const other = await emptySchedule(server, cast, { address: '3 Pine Way' });
  const client = await cast.buyer({ agentCode: agent.agentCode });
  const { start: slot } = hoursAhead(3);
  const { id } = await client.call(showingsApi.request, {
    listingId: other.listingId,
    slots: [slot],
  });
  await other.agent.call(showingsApi.confirm, { requestId: id, slot });

  const clashesWith = async (span) =>
    (await agent.call(calendarApi.clashes, { listingId, ...span })).clashes;
  expect(await clashesWith(hoursAhead(1, 3 * HOUR))).toMatchObject([
    { kind: 'hosting', address: '9 Oak Lane' },
    { kind: 'blocked', address: listing.address },
    { kind: 'client', address: '3 Pine Way' },
  ]);
  expect(await clashesWith(hoursAhead(0))).toEqual([]);
  expect(await clashesWith({ ...hoursAhead(1), exceptEventId: elsewhere.id })).toEqual([]);
});

test("the calendar file has the time and place as text, and not the host's token", async () => {
  const home = await cast.listing(agent, { address: '5 Main St; Unit 2, rear' });
  const event = await cast.event(agent, home, spanFrom('2039-07-03T17:00:00.000Z', 2 * HOUR));
  const file = await agent.call(eventsApi.calendar, { eventId: event.id });
  const text = Buffer.from(file.bytes).toString().replaceAll('\r\n ', '');
  expect(file.name).toMatch(/\.ics$/);
  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:${event.id}`,
      'DTSTART:20390703T170000Z',
      'DTEND:20390703T190000Z',
      String.raw`SUMMARY:Open house at 5 Main St\; Unit 2\, rear`,
      'TRIGGER:-PT2H',
    ]),
  );
  expect(text).not.toContain(event.qrToken);
});
