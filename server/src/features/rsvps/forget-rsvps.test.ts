import { api } from '@open-house/contract/api';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

/** An event at which an account that is now deleted had taken a place. */
async function abandonedPlace({ capacity, startsIn }) {
  const agent = await cast.agent();
  const plan = { capacity, start: later(server.clock.now(), startsIn) };
  const { id: eventId } = await cast.event(agent, await cast.listing(agent), plan);
  async function rsvp() {
    const buyer = await cast.buyer();
    await buyer.call(api.rsvps.save, { eventId });
    return buyer;
  }
  async function countAfter(time) {
    server.clock.advance(time);
    expect(await server.runJobs()).toEqual([]);
    return (await agent.call(api.events.get, { eventId })).rsvpCount;
  }
  await (await rsvp()).call(api.accounts.deleteAccount);
  return { rsvp, countAfter };
}

test.each([
  { startsIn: 3 * DAY, freeIn: 6 * HOUR },
  { startsIn: HOUR, freeIn: 30 * MINUTE },
  { startsIn: -HOUR, freeIn: 30 * MINUTE },
])(
  'a place in a full event comes free in time, but not as its account goes: %o',
  async ({ startsIn, freeIn }) => {
    const { rsvp, countAfter } = await abandonedPlace({ capacity: 1, startsIn });
    expect(await countAfter(5 * MINUTE)).toBe(1);
    expect(await countAfter(freeIn - 5 * MINUTE)).toBe(0);
    await rsvp();
  },
);

test('while there is room it stays counted, and comes free once the event has filled', async () => {
  const { rsvp, countAfter } = await abandonedPlace({ capacity: 2, startsIn: 3 * DAY });
  expect(await countAfter(DAY)).toBe(1);
  await rsvp();
  expect(await countAfter(MINUTE)).toBe(2);
  expect(await countAfter(6 * HOUR)).toBe(1);
  await rsvp();
  expect(await countAfter(6 * HOUR)).toBe(2);
});
