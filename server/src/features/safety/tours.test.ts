import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { currentEvent, mayTrack } from '@open-house/contract/safety/plan';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { TEST_START, useTestServer } from '../../../test/test-server';
import { draftedTour } from '../tours/tour.test-data';
import { noticesOf, raise, relative } from './safety.test-data';
import { safetySweep } from './sweep';

const { server, cast } = useTestServer();

// Three showings from minute 10 to 120, and an outside address from 130 to 160.
let agent, buyer, at, change, dana;
beforeEach(async () => {
  server.clock.set(TEST_START);
  const tour = await draftedTour(server, cast, { approval: 'none' });
  ({ agent, buyer, at, change } = tour);
  await change(toursApi.addAddress, tour.addressOf(4));
  await change(toursApi.send);
  dana = await relative(cast);
  await agent.call(safetyApi.addContact, { name: 'Dana', phone: dana.phone });
  await agent.call(safetyApi.setTimer, { isOn: true });
});

async function whereAt(minute) {
  server.clock.set(at(minute));
  const { events } = await agent.call(safetyApi.plan);
  expect(mayTrack(events, at(minute))).toBe(false);
  return currentEvent(events, at(minute));
}

async function questionsBy(minute) {
  server.clock.set(at(minute));
  await server.runJob(safetySweep);
  return (await noticesOf(agent, 'safety_reminder')).filter(
    ({ title }) => title === 'Are you safe?',
  );
}

const AT_THE_LAST = [{ body: expect.stringContaining('4 Long Road') }];

test('the timer asks once, after the last stop, and its alert names that address', async () => {
  for (const minute of [55, 95, 135, 174]) expect(await questionsBy(minute)).toEqual([]);
  expect(await questionsBy(175)).toMatchObject(AT_THE_LAST);
  expect(await questionsBy(190)).toHaveLength(1);
  expect(await noticesOf(dana, 'panic')).toMatchObject(AT_THE_LAST);
});

test('"I\'m safe" at the last stop answers for the whole tour', async () => {
  await agent.call(safetyApi.saySafe, { eventId: (await whereAt(150)).id });
  expect(await questionsBy(190)).toEqual([]);
});

test('a panic at an address that is not ours names it, even if the client has just vanished', async () => {
  const stop = await whereAt(140);
  await buyer.call(accountsApi.deleteAccount);
  const { plan } = await raise(agent, stop);
  expect(plan.alert.home).toMatchObject({ address: '4 Long Road', id: null });
  expect(await noticesOf(dana, 'panic')).toMatchObject(AT_THE_LAST);
});

test('an agent who runs late is still placed at the home that they were in', async () => {
  await whereAt(15);
  await change(toursApi.sayLate, { lateMinutes: 30, lateFor: at(10) });
  for (const minute of [16, 60]) expect((await whereAt(minute)).home.address).toBe('1 Long Road');
  expect(await questionsBy(204)).toEqual([]);
  expect(await questionsBy(205)).toHaveLength(1);
});

test('a tour that is called off midway is timed from its last visit', async () => {
  await whereAt(60);
  await change(toursApi.cancel);
  expect(await questionsBy(95)).toMatchObject([{ body: expect.stringContaining('2 Long Road') }]);
});
