import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { pushesTo, registerDevice } from '../notifications/pushes.test-data';
import { GARDEN, guardedOpenHouse, noticesOf, panicsPushedTo, raise } from './safety.test-data';
import { safetySweep } from './sweep';

const { server, cast } = useTestServer();

let agent, listing, event, dana;
beforeEach(async () => {
  ({ agent, listing, event, dana } = await guardedOpenHouse(cast));
  await agent.call(safetyApi.setTimer, { isOn: true });
});

/** Sweeps twice at once, as two processes might, and counts the notices that each side has. */
async function sweepAfterEnd(milliseconds) {
  server.clock.set(later(event.end, milliseconds));
  await Promise.all([server.runJob(safetySweep), server.runJob(safetySweep)]);
  const reminders = await noticesOf(agent, 'safety_reminder');
  return {
    reminders: reminders.filter(({ title }) => title === 'Are you safe?').length,
    alerts: (await noticesOf(dana, 'panic')).length,
  };
}

async function runItsCourse() {
  await sweepAfterEnd(15 * MINUTE);
  return sweepAfterEnd(30 * MINUTE);
}

test('a silent agent is reminded at 15 minutes, and their contacts are alerted at 30', async () => {
  server.clock.set(event.end);
  await agent.call(safetyApi.reportPoint, { ...GARDEN, takenAt: event.end });
  expect(await sweepAfterEnd(15 * MINUTE - 1)).toEqual({ reminders: 0, alerts: 0 });
  expect(await sweepAfterEnd(15 * MINUTE)).toEqual({ reminders: 1, alerts: 0 });
  expect(await sweepAfterEnd(30 * MINUTE - 1)).toEqual({ reminders: 1, alerts: 0 });
  expect(await sweepAfterEnd(30 * MINUTE)).toEqual({ reminders: 1, alerts: 1 });
  expect(await sweepAfterEnd(HOUR)).toEqual({ reminders: 1, alerts: 1 });

  await server.runJobs();
  expect(panicsPushedTo(server, dana)).toMatchObject([
    {
      title: 'Alex Agent missed a safety check',
      body: expect.stringContaining('12 Elm Street'),
      data: { location: GARDEN },
    },
  ]);
  expect((await agent.call(safetyApi.plan)).alert).toMatchObject({ kind: 'timer' });
});

test('"I\'m safe" answers that event, and leaves the next one timed', async () => {
  const next = await cast.event(agent, await cast.listing(agent), { start: event.end });
  await sweepAfterEnd(15 * MINUTE);
  const { events } = await agent.call(safetyApi.saySafe, { eventId: event.id });
  expect(events.map(({ timerDueAt }) => timerDueAt)).toEqual([null, later(next.end, 30 * MINUTE)]);
  expect(await sweepAfterEnd(30 * MINUTE)).toEqual({ reminders: 1, alerts: 0 });
});

test.each([
  ['leaving early', () => agent.call(safetyApi.saySafe, { eventId: event.id })],
  ['turning it off', () => agent.call(safetyApi.setTimer, { isOn: false })],
  ['cancelling the event', () => agent.call(eventsApi.cancel, { eventId: event.id })],
])('%s stops the timer', async (_, stop) => {
  await stop();
  expect(await runItsCourse()).toEqual({ reminders: 0, alerts: 0 });
});

test("during a panic alert the timer still alerts the contacts, but never rings the agent's phone", async () => {
  await registerDevice(agent);
  await raise(agent, event);
  expect(await runItsCourse()).toEqual({ reminders: 1, alerts: 2 });
  await server.runJobs();
  expect(pushesTo(server, agent.id, 'safety_reminder')).toEqual([]);
});

test('the all-clear of a panic in mid-event leaves the timer running', async () => {
  await agent.call(safetyApi.saySafe, { alertId: (await raise(agent, event)).id });
  expect(await runItsCourse()).toEqual({ reminders: 1, alerts: 2 });
});

test('the timer follows an event that is extended after its reminder', async () => {
  await sweepAfterEnd(15 * MINUTE);
  const end = later(event.end, HOUR);
  await agent.call(eventsApi.update, { eventId: event.id, start: event.start, end });
  expect(await sweepAfterEnd(HOUR)).toEqual({ reminders: 1, alerts: 0 });
  expect(await sweepAfterEnd(HOUR + 15 * MINUTE)).toEqual({ reminders: 2, alerts: 0 });
  expect(await sweepAfterEnd(HOUR + 30 * MINUTE)).toEqual({ reminders: 2, alerts: 1 });
});

test('the timer follows the event to the agent who takes it over', async () => {
  const standIn = await cast.agent();
  await standIn.call(safetyApi.setTimer, { isOn: true });
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: standIn.agentCode });
  expect(await runItsCourse()).toEqual({ reminders: 0, alerts: 0 });
  expect((await standIn.call(safetyApi.plan)).alert).toMatchObject({ home: { id: listing.id } });
});

test('after an outage the reminder still comes first, with ten minutes to answer', async () => {
  expect(await sweepAfterEnd(HOUR)).toEqual({ reminders: 1, alerts: 0 });
  expect(await sweepAfterEnd(HOUR + 10 * MINUTE - 1)).toEqual({ reminders: 1, alerts: 0 });
  expect(await sweepAfterEnd(HOUR + 10 * MINUTE)).toEqual({ reminders: 1, alerts: 1 });
});

test('turned on late, it times an event that is still live in full, and none that has ended', async () => {
  async function dueWhenTurnedOnAfterEnd(milliseconds) {
    await agent.call(safetyApi.setTimer, { isOn: false });
    server.clock.set(later(event.end, milliseconds));
    return (await agent.call(safetyApi.setTimer, { isOn: true })).events[0].timerDueAt;
  }
  expect(await dueWhenTurnedOnAfterEnd(29 * MINUTE)).toBe(later(event.end, 59 * MINUTE));
  expect(await dueWhenTurnedOnAfterEnd(30 * MINUTE)).toBeNull();
});

test('an "I\'m safe" that waited for a signal clears the alert that its absence caused', async () => {
  await runItsCourse();
  const plan = await agent.call(safetyApi.saySafe, { eventId: event.id, saidAt: event.end });
  expect(plan.alert).toBeNull();
  expect(await noticesOf(dana, 'panic_cleared')).toHaveLength(1);
});

test('the agent is told when the timer could push to nobody', async () => {
  const { contacts } = await agent.call(safetyApi.plan);
  await agent.call(safetyApi.removeContact, { emergencyContactId: contacts[0].id });
  await runItsCourse();
  expect((await noticesOf(agent, 'safety_reminder'))[0]).toMatchObject({
    body: expect.stringContaining('None of your emergency contacts can get a push'),
    data: { listingId: listing.id },
  });
});
