import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { liveEvents } from '@open-house/contract/safety/plan';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { pushesTo, registerDevice } from '../notifications/pushes.test-data';
import { GARDEN, guardedOpenHouse, noticesOf, panicsPushedTo, raise } from './safety.test-data';
import { safetySweep } from './sweep';

const { server, cast } = useTestServer();

let agent, listing, event, dana, lee;
beforeEach(async () => {
  ({ agent, listing, event, dana, lee } = await guardedOpenHouse(cast));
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
])('%s stops the timer', async (_, stop) => {
  await stop();
  expect(await runItsCourse()).toEqual({ reminders: 0, alerts: 0 });
});

const setTimer = (isOn) => agent.call(safetyApi.setTimer, { isOn });
const switchOffAndOn = () => setTimer(false).then(() => setTimer(true));

/** From here on the agent hosts for another, who is given back. */
async function coverForAnother() {
  await agent.call(safetyApi.saySafe, { eventId: event.id });
  const theirs = await cast.openHouse();
  ({ listing, event } = theirs);
  await theirs.agent.call(hostingApi.handOver, { eventId: event.id, agentCode: agent.agentCode });
  server.clock.advance(10 * MINUTE);
  return theirs.agent;
}

const takeBack = (owner) => owner.call(hostingApi.takeBack, { eventId: event.id });
const setStatus = (status) => (owner) =>
  owner.call(listingsApi.update, { listingId: listing.id, status });
const EARLY_ENDS = [
  ['ends the event', (owner) => owner.call(eventsApi.end, { eventId: event.id })],
  ['cancels the event', (owner) => owner.call(eventsApi.cancel, { eventId: event.id })],
  ['withdraws the listing', setStatus('withdrawn')],
  ['closes the listing', setStatus('closed')],
  ['takes the event back', takeBack],
];

test.each(EARLY_ENDS)('when someone else %s, the timer runs on from then', async (_, end) => {
  await end(await coverForAnother());
  const { events } = await agent.call(safetyApi.plan);
  event = events.find(({ id }) => id === event.id);
  expect(event.end <= later(server.clock.now(), 1)).toBe(true);
  expect(event.timerDueAt).toBe(later(event.end, 30 * MINUTE));
  expect(await runItsCourse()).toEqual({ reminders: 1, alerts: 1 });
});

test.each(EARLY_ENDS)(
  'when someone else %s, the button stays for 30 minutes and names the home',
  async (_, end) => {
    await setTimer(false);
    await end(await coverForAnother());
    const { plan } = await raise(agent, event);
    const stay = plan.events.filter(({ id }) => id === event.id);
    const showsAfter = (minutes) => liveEvents(stay, later(plan.asOf, minutes * MINUTE)).length > 0;
    expect([showsAfter(29), showsAfter(31)]).toEqual([true, false]);
    expect(plan.alert.home.id).toBe(listing.id);
  },
);

test.each([
  ...EARLY_ENDS,
  [
    'extends the event',
    (owner) => {
      const { id: eventId, start, end } = event;
      return owner.call(eventsApi.update, { eventId, start, end: later(end, MINUTE) });
    },
  ],
  ['switches the timer off and on', switchOffAndOn],
])('after "I\'m safe", the timer stays stopped when someone %s', async (_, change) => {
  const owner = await coverForAnother();
  await agent.call(safetyApi.saySafe, { eventId: event.id });
  await change(owner);
  await runItsCourse();
  expect(await sweepAfterEnd(HOUR)).toEqual({ reminders: 0, alerts: 0 });
});

test('an event that is cancelled or taken back before its start is not timed', async () => {
  const owner = await coverForAnother();
  await agent.call(safetyApi.saySafe, { eventId: event.id });
  const { end: start } = event;
  for (const drop of [takeBack, setStatus('withdrawn')]) {
    event = await cast.event(owner, listing, { start });
    await owner.call(hostingApi.handOver, { eventId: event.id, agentCode: agent.agentCode });
    await drop(owner);
  }
  expect(await runItsCourse()).toEqual({ reminders: 0, alerts: 0 });
});

test('a host who is replaced as their verification lapses still sees their timer', async () => {
  const standIn = await cast.agent();
  await standIn.call(safetyApi.setTimer, { isOn: true });
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: standIn.agentCode });
  await cast.setAgentStatus(standIn, 'pending');
  await takeBack(agent);
  expect((await standIn.call(safetyApi.plan)).events).toMatchObject([
    { timerDueAt: expect.any(String) },
  ]);
});

test('removal from the team does not stop a timer that is running', async () => {
  const { teamId, teamLead, agent: member } = await cast.team();
  const { id: eventId } = await cast.event(member, await cast.listing(member));
  await member.call(safetyApi.setTimer, { isOn: true });
  await member.call(eventsApi.cancel, { eventId });
  await teamLead.call(teamsApi.remove, { teamId, userId: member.id });
  expect((await member.call(safetyApi.plan)).events).toMatchObject([
    { id: eventId, timerDueAt: later(server.clock.now(), 30 * MINUTE) },
  ]);
});

test('events that end together are one silence, with one reminder and one alert', async () => {
  const { start, end } = event;
  await cast.event(agent, await cast.listing(agent), { start, end });
  expect(await runItsCourse()).toEqual({ reminders: 1, alerts: 1 });
  expect(await sweepAfterEnd(HOUR)).toEqual({ reminders: 1, alerts: 1 });
});

test('an alert that was never cleared does not hide a later silence', async () => {
  await runItsCourse();
  event = await cast.event(agent, listing);
  expect(await runItsCourse()).toEqual({ reminders: 2, alerts: 2 });
});

test('the timer texts a contact who has no app', async () => {
  await runItsCourse();
  await server.runJobs();
  expect(server.messageSender.sentTo(lee.phone)).toMatchObject([
    { text: expect.stringMatching(/missed a safety check.*12 Elm Street.*\/sos\//s) },
  ]);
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

test('the agent is told when the timer could reach nobody', async () => {
  const { channels } = server.messageSender;
  server.messageSender.channels = [];
  onTestFinished(() => void (server.messageSender.channels = channels));
  const { contacts } = await agent.call(safetyApi.plan);
  await agent.call(safetyApi.removeContact, { emergencyContactId: contacts[0].id });
  await runItsCourse();
  expect((await noticesOf(agent, 'safety_reminder'))[0]).toMatchObject({
    body: expect.stringContaining('None of your emergency contacts can get a push'),
    data: { listingId: listing.id },
  });
});
