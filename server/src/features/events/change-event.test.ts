import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import {
  ALREADY_OVER,
  ALREADY_STARTED,
  BELOW_RSVPS,
  EVENT_CANCELLED,
  EVENT_ENDED,
  NOT_STARTED,
  SHOWING_OVERLAPS,
  TOO_EARLY,
} from '@open-house/contract/events/event-rules';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { NOT_LIVE } from '@open-house/contract/visits/check-in-rules';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { emptySchedule, noticeTitlesOf } from './schedule.test-data';

const { server, cast } = useTestServer();

let agent, buyer, seller, listing, listingId, hoursAhead, event, eventId;
beforeEach(async () => {
  ({ agent, buyer, seller, listing, listingId, hoursAhead } = await emptySchedule(server, cast));
  event = await cast.event(agent, listing, { ...hoursAhead(24, 2 * HOUR), capacity: 5 });
  eventId = event.id;
  await buyer.call(rsvpsApi.save, { eventId });
});

const update = (changes, by = agent) =>
  by.call(eventsApi.update, { eventId, start: event.start, end: event.end, ...changes });

test("a move tells the seller and those who RSVP'd, but not one who backed out", async () => {
  const fickle = await cast.buyer();
  await fickle.call(rsvpsApi.save, { eventId });
  await fickle.call(rsvpsApi.cancel, { eventId });
  expect(await update(hoursAhead(48))).toMatchObject({
    ...hoursAhead(48),
    capacity: 5,
    qrToken: event.qrToken,
  });
  for (const person of [buyer, seller])
    expect(await noticesOf(server, person, 'event_moved')).toMatchObject([
      { data: { listingId, eventId } },
    ]);
  for (const person of [fickle, agent])
    expect(await noticesOf(server, person, 'event_moved')).toEqual([]);
});

test('a new capacity tells nobody, and cannot fall below the RSVPs', async () => {
  await seller.call(rsvpsApi.save, { eventId });
  await expectRefusal(update({ capacity: 1 }), BELOW_RSVPS);
  expect(await update({ capacity: 2 })).toMatchObject({ capacity: 2 });
  expect(await update({ capacity: null })).toMatchObject({ capacity: null });
  expect(await noticesOf(server, buyer, 'event_moved')).toEqual([]);
});

test('a private showing may move across its own time, but not onto another', async () => {
  ({ id: eventId } = await cast.event(agent, listing, { type: 'private', ...hoursAhead(1) }));
  await cast.event(agent, listing, { type: 'private', ...hoursAhead(3) });
  await update(hoursAhead(1, 2 * HOUR));
  await expectRefusal(update(hoursAhead(1, 2 * HOUR + 1)), SHOWING_OVERLAPS);
});

test('the start can move later until the very moment that the event starts', async () => {
  server.clock.set(later(event.start, -1));
  const { start } = await update({ start: later(event.start, MINUTE) });
  server.clock.set(start);
  await expectRefusal(update({ start: later(start, 1) }), ALREADY_STARTED);
  expect(await update({ start: later(start, -HOUR) })).toMatchObject({ status: 'live' });
});

test('the end of a live event cannot move into the past, but can be extended while it lingers', async () => {
  const now = later(event.start, HOUR);
  server.clock.set(now);
  await expectRefusal(update({ end: now }), ALREADY_OVER);
  await update({ end: later(now, 1) });
  server.clock.advance(30 * MINUTE);
  expect(await update({ end: event.end })).toMatchObject({ status: 'live' });
});

test('the doors can open up to an hour early, with the same end and no notice', async () => {
  const start = later(event.start, -HOUR);
  server.clock.set(later(start, -1));
  await expectRefusal(agent.call(eventsApi.start, { eventId }), TOO_EARLY);
  server.clock.set(start);
  await agent.call(eventsApi.start, { eventId });
  server.clock.advance(MINUTE);
  expect(await agent.call(eventsApi.start, { eventId })).toMatchObject({
    status: 'live',
    start,
    end: event.end,
  });
  expect(await noticeTitlesOf(buyer)).toEqual([]);
});

test('ending early keeps a queued check-in, and closes the door 30 minutes on', async () => {
  server.clock.set(later(event.start, -1));
  await expectRefusal(agent.call(eventsApi.end, { eventId }), NOT_STARTED);
  server.clock.set(event.start);
  const { end } = await agent.call(eventsApi.end, { eventId });
  server.clock.advance(10 * MINUTE);
  expect(await agent.call(eventsApi.end, { eventId })).toMatchObject({ end });
  expect(await noticeTitlesOf(buyer)).toEqual(['Open house ended early']);

  server.clock.advance(21 * MINUTE);
  await expectRefusal(cast.checkIn(buyer, event), NOT_LIVE);
  await cast.checkIn(buyer, event, { checkedInAt: event.start });
});

test("cancelling tells those who RSVP'd once, and keeps a check-in made before it", async () => {
  server.clock.set(later(event.start, HOUR));
  const cancel = () => agent.call(eventsApi.cancel, { eventId });
  expect(await refusalsAmong([cancel(), cancel()])).toEqual([EVENT_CANCELLED.code]);
  for (const person of [buyer, seller])
    expect(await noticesOf(server, person, 'event_cancelled')).toMatchObject([
      { data: { listingId, eventId } },
    ]);

  server.clock.advance(DAY);
  await expectRefusal(
    cast.checkIn(buyer, event, { checkedInAt: later(event.start, HOUR) }),
    NOT_LIVE,
  );
  await cast.checkIn(buyer, event, { checkedInAt: later(event.start, HOUR - 1) });
});

test('it can be cancelled until it ends, and then nothing changes it', async () => {
  const twin = await cast.event(agent, listing, { start: event.start });
  server.clock.set(later(event.end, 30 * MINUTE - 1));
  expect(await agent.call(eventsApi.cancel, { eventId: twin.id })).toMatchObject({
    status: 'cancelled',
  });
  server.clock.advance(1);
  await expectRefusal(agent.call(eventsApi.cancel, { eventId }), EVENT_ENDED);
  await expectRefusal(update({ end: later(event.end, 2 * HOUR) }), EVENT_ENDED);
});

test('another agent who hosts it hears of a move and may end it, but not move or cancel it', async () => {
  const host = await cast.agent();
  await server.db
    .updateTable('events')
    .set({ hostId: host.id })
    .where('id', '=', eventId)
    .execute();
  await update(hoursAhead(0));
  expect(await noticesOf(server, host, 'event_moved')).toHaveLength(1);
  await expectRefusal(update({}, host), NOT_ALLOWED);
  await expectRefusal(host.call(eventsApi.cancel, { eventId }), NOT_ALLOWED);
  expect(await host.call(eventsApi.end, { eventId })).toMatchObject({ viewerPart: 'host' });
});

test.each(['withdrawn', 'closed'])(
  'a %s listing loses its coming events, requests and proposals',
  async (status) => {
    const held = await cast.event(agent, listing, hoursAhead(0));
    const request = await buyer.call(showingsApi.request, {
      listingId,
      slots: [hoursAhead(5).start],
    });
    await seller.call(proposalsApi.propose, { listingId, ...hoursAhead(6) });
    server.clock.advance(HOUR);
    await agent.call(listingsApi.update, { listingId, status });

    expect(await buyer.call(eventsApi.get, { eventId })).toMatchObject({ status: 'cancelled' });
    expect(await buyer.call(eventsApi.get, { eventId: held.id })).toMatchObject({
      cancelledAt: null,
    });
    expect(await buyer.call(showingsApi.get, { requestId: request.id })).toMatchObject({
      status: 'declined',
    });
    expect((await agent.call(proposalsApi.inbox)).items).toEqual([]);
    expect(await noticeTitlesOf(buyer)).toEqual([
      'Open house cancelled',
      'Showing request declined',
    ]);
    expect(await noticesOf(server, seller, 'proposal_answered')).toHaveLength(1);
  },
);

test('an event published as its listing is withdrawn does not survive', async () => {
  const publish = (hours) => cast.event(agent, listing, hoursAhead(hours));
  await refusalsAmong([
    ...[1, 2, 3].map(publish),
    agent.call(listingsApi.update, { listingId, status: 'withdrawn' }),
    ...[4, 5, 6].map(publish),
  ]);
  expect((await agent.call(eventsApi.ofListing, { listingId })).items).toEqual([]);
});
