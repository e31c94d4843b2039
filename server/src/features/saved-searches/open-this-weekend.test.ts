import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { moveIn } from '../households/household.test-data';
import { digestSweep } from './digests';
import { weekendSweep } from './match';

const { server, cast } = useTestServer();

// March 7 and 14 are Saturdays.
const at = (reading) => fromWallClock(`2037-03-${reading}`, 'America/New_York');

let agent, buyer, city;
const towns = ['Salem', 'Lowell', 'Lenox', 'Truro'];
beforeEach(async () => {
  server.clock.set(at('04T09:00'));
  [agent, buyer, city] = [await cast.agent(), await cast.buyer(), towns.shift()];
  await buyer.call(savedSearchesApi.save, { city, openThisWeekend: true });
});

const list = (number) => cast.listing(agent, { address: `${number} ${city} St`, city });
const open = (home, reading) => cast.event(agent, home, { start: at(reading) });

async function toldBy(reading, person = buyer) {
  expect(await server.runJobs()).toEqual([]);
  server.clock.set(at(reading));
  await server.runJob(digestSweep);
  return (await takeNotices(server, person, 'saved_search_match')).map(({ title }) => title);
}

test('the filter is kept, and only such a search hears that a home has gained an open house', async () => {
  const home = await list(1);
  expect(await toldBy('04T09:10')).toEqual([]);
  const other = await cast.buyer();
  await other.call(savedSearchesApi.save, { city });

  await open(home, '07T11:00');
  expect(await toldBy('04T09:20')).toEqual([
    expect.stringMatching(/^Open Sat, Mar 7.*: 1 Salem St/),
  ]);
  expect(await toldBy('04T09:20', other)).toEqual([]);
  expect((await buyer.call(savedSearchesApi.list)).items).toMatchObject([
    { openThisWeekend: true },
  ]);
});

test('each weekend is told once, as its week comes, to the whole household', async () => {
  const housemate = await cast.buyer();
  await moveIn(housemate, buyer);
  const home = await list(1);
  await open(home, '14T11:00');
  expect(await toldBy('04T10:00')).toEqual([]);
  await open(home, '07T11:00');
  await open(home, '08T11:00');
  expect(await toldBy('05T09:00')).toHaveLength(1);

  for (const [morning, count] of [
    ['09T09:00', 1],
    ['10T09:00', 0],
  ]) {
    server.clock.set(at(morning));
    await server.runJob(weekendSweep);
    expect(await toldBy(morning)).toHaveLength(count);
  }
  expect(await toldBy('10T09:00', housemate)).toHaveLength(2);
});

test('a digest does not wait until it is too late to go', async () => {
  server.clock.set(at('07T08:00'));
  await open(await list(1), '08T11:00');
  expect(await toldBy('07T08:00')).toHaveLength(1);

  await open(await list(2), '07T13:00');
  expect(await toldBy('07T08:30')).toEqual([]);
  await open(await list(3), '08T13:00');
  expect(await toldBy('07T09:59')).toEqual([]);
  expect(await toldBy('07T10:00')).toEqual([`2 homes match: ${city} · Open this weekend`]);

  await open(await list(4), '07T11:00');
  expect(await toldBy('07T10:00')).toHaveLength(1);
});

test('one that is cancelled while it waits is not told, and its replacement is', async () => {
  await open(await list(1), '07T11:00');
  expect(await toldBy('04T09:00')).toHaveLength(1);
  const home = await list(2);
  const { id: eventId } = await open(home, '07T14:00');
  expect(await toldBy('04T10:00')).toEqual([]);
  await agent.call(eventsApi.cancel, { eventId });
  expect(await toldBy('04T16:00')).toEqual([]);
  await open(home, '08T14:00');
  expect(await toldBy('04T16:00')).toEqual([expect.stringMatching(/^Open Sun/)]);
});
