import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { takeNotices } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { announce } from '../../live/announce';
import { emptySchedule } from './schedule.test-data';
import { eventTimer } from './timer';

const { server, cast } = useTestServer();

let agent, buyer, hoursAhead, event, eventId;
beforeEach(async () => {
  const home = await emptySchedule(server, cast);
  ({ agent, buyer, hoursAhead } = home);
  event = await cast.event(agent, home.listing, hoursAhead(24));
  eventId = event.id;
  await buyer.call(rsvpsApi.save, { eventId });
});

function tickAt(moment) {
  server.clock.set(moment);
  return server.runJob(eventTimer);
}

async function remindersAt(moment) {
  await Promise.all([tickAt(moment), tickAt(moment)]);
  return (await takeNotices(server, buyer, 'event_reminder')).length;
}

test('open screens hear once when an event goes live, and once when it ends', async () => {
  const live = await openLive(server, agent);
  async function hintsAt(moment) {
    await tickAt(moment);
    // Hints arrive in order, so this one marks the end of the timer's.
    await announce(server, 'admin', [agent.id]);
    await expect.poll(() => live.messages.at(-1)?.topic).toBe('admin');
    return live.messages.splice(0).filter(({ topic }) => topic === 'events').length;
  }
  await hintsAt(server.clock.now());

  const closing = later(event.end, 30 * MINUTE);
  const hints = [];
  for (const moment of [
    later(event.start, -1),
    event.start,
    later(closing, -1),
    closing,
    later(closing, HOUR),
  ])
    hints.push(await hintsAt(moment));
  live.close();
  expect(hints).toEqual([0, 1, 0, 1, 0]);
});

test("those who RSVP'd get one reminder, two hours before", async () => {
  expect(await remindersAt(later(event.start, -2 * HOUR - 1))).toBe(0);
  expect(await remindersAt(later(event.start, -2 * HOUR))).toBe(1);
  expect(await remindersAt(later(event.start, -HOUR))).toBe(0);
});

test('the reminder follows a move', async () => {
  const { start } = await agent.call(eventsApi.update, { eventId, ...hoursAhead(48) });
  expect(await remindersAt(later(event.start, -HOUR))).toBe(0);
  expect(await remindersAt(later(start, -HOUR))).toBe(1);
});

test('nobody is reminded of an event that was cancelled', async () => {
  await agent.call(eventsApi.cancel, { eventId });
  expect(await remindersAt(later(event.start, -HOUR))).toBe(0);
});

test('a reminder that an outage held back past the start is dropped', async () => {
  expect(await remindersAt(event.start)).toBe(0);
});
