import { closingsApi } from '@open-house/contract/closings/endpoints';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { TEST_START, useTestServer } from '../../../test/test-server';
import { stepReminders } from './reminders';
import { acceptOffer, joinAsBuyer } from './closing.test-data';

const { server, cast } = useTestServer();

const PENSACOLA = {
  address: '3 Bay Walk',
  city: 'Pensacola',
  state: 'FL',
  zip: '32501',
  lat: 30.42,
  lng: -87.22,
};

let agent, seller, listing, closingId, inspection;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, seller, listing } = await cast.openHouse());
  closingId = await acceptOffer(server, { agent, listing });
  const { milestones } = await agent.call(closingsApi.get, { closingId });
  inspection = { closingId, milestoneId: milestones[0].id };
});

async function remindersAt(reading, person = agent, timeZone = 'America/New_York') {
  server.clock.set(fromWallClock(`2037-${reading}`, timeZone));
  await server.runJob(stepReminders);
  const due = await noticesOf(server, person, 'milestone_due');
  const overdue = await noticesOf(server, person, 'milestone_overdue');
  return [...due, ...overdue].map(({ title }) => title);
}

async function representedBuyer() {
  const buyersAgent = await cast.agent();
  const buyer = await cast.buyer({ agentCode: buyersAgent.agentCode });
  await joinAsBuyer(buyer, agent, closingId);
  return { buyer, buyersAgent };
}

test('all four are reminded once at 9 AM two days before, and once the morning after', async () => {
  const { buyer, buyersAgent } = await representedBuyer();
  const both = ['Due in 2 days: Home inspection', 'Overdue: Home inspection'];
  expect(await remindersAt('03-06T08:59')).toEqual([]);
  expect(await remindersAt('03-06T09:00')).toEqual([both[0]]);
  expect(await remindersAt('03-09T08:59')).toEqual([both[0]]);
  expect(await remindersAt('03-09T09:00')).toEqual(both);
  for (const person of [agent, seller, buyer, buyersAgent])
    expect(await remindersAt('03-10T12:00', person)).toEqual(both);
});

test("the morning is the home's own", async () => {
  const florida = await cast.openHouse(PENSACOLA);
  await acceptOffer(server, florida);
  expect(await remindersAt('03-02T08:59', florida.seller, 'America/Chicago')).toEqual([]);
  expect(await remindersAt('03-02T09:00', florida.seller, 'America/Chicago')).toEqual([
    'Due in 2 days: Deposit',
  ]);
});

test('a new date starts the reminders over, and a new name does not', async () => {
  await remindersAt('03-06T09:00');
  await agent.call(closingsApi.editStep, { ...inspection, title: 'Survey', due: '2037-03-08' });
  expect(await remindersAt('03-07T09:00')).toHaveLength(1);
  await agent.call(closingsApi.editStep, { ...inspection, title: 'Survey', due: '2037-03-11' });
  expect((await remindersAt('03-09T09:00')).slice(1)).toEqual(['Due in 2 days: Survey']);
});

test.each([
  ['the step is ticked', () => agent.call(closingsApi.tickStep, { ...inspection, done: true })],
  [
    'the closing fell through',
    () => agent.call(closingsApi.fallThrough, { closingId, relist: true }),
  ],
  [
    'the listing is withdrawn',
    () => agent.call(listingsApi.update, { listingId: listing.id, status: 'withdrawn' }),
  ],
])('nothing is due once %s', async (_, act) => {
  await act();
  server.clock.set('2037-03-05T18:00:00.000Z');
  expect((await agent.call(closingsApi.dueSteps)).items).toEqual([]);
  expect(await remindersAt('03-09T09:00')).toEqual([]);
});

test("an agent's home screen has what is late or due within a week, across listings and clients", async () => {
  const { buyersAgent } = await representedBuyer();
  await acceptOffer(
    server,
    { agent, listing: await cast.listing(agent, PENSACOLA) },
    { financed: false },
  );
  async function dueAt(reading, person = agent) {
    server.clock.set(fromWallClock(`2037-${reading}`, 'America/New_York'));
    return (await person.call(closingsApi.dueSteps)).items.map(
      (step) => `${step.title}, ${step.listing.city}`,
    );
  }
  expect(await dueAt('03-05T23:59')).toEqual(['Deposit, Pensacola', 'Home inspection, Cambridge']);
  expect(await dueAt('03-06T00:00', buyersAgent)).toEqual([
    'Home inspection, Cambridge',
    'Purchase and sale agreement, Cambridge',
  ]);
});

test('a reminder that fell due while the listing was withdrawn goes out once it is back', async () => {
  const setStatus = (status) => agent.call(listingsApi.update, { listingId: listing.id, status });
  await setStatus('withdrawn');
  expect(await remindersAt('03-06T09:00')).toEqual([]);
  await setStatus('under_offer');
  expect(await remindersAt('03-07T09:00')).toEqual(['Due tomorrow: Home inspection']);
});
