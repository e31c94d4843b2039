import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import { LATE_POINT, NOT_WATCHED, safetyApi } from '@open-house/contract/safety/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { GARDEN, guardedOpenHouse, noticesOf, raise } from './safety.test-data';
import { safetySweep } from './sweep';

const { server, cast } = useTestServer();

let agent, event, dana;
beforeEach(async () => {
  ({ agent, event, dana } = await guardedOpenHouse(cast));
  await report();
});

const report = (point = {}) =>
  agent.call(safetyApi.reportPoint, { ...GARDEN, takenAt: server.clock.now(), ...point });

const kept = () =>
  server.db.selectFrom('agentPoints').select('lat').where('agentId', '=', agent.id).execute();

async function keptAfterSweepAt(moment) {
  server.clock.set(moment);
  await server.runJob(safetySweep);
  return kept();
}

test('only the latest point is kept, and an older one is refused', async () => {
  server.clock.advance(MINUTE);
  expect(await report({ lat: 42.4 })).toEqual({ isHosting: true });
  await expectRefusal(report({ lat: 42.5, takenAt: later(server.clock.now(), -1) }), LATE_POINT);
  expect(await kept()).toEqual([{ lat: 42.4 }]);
});

test('a point dated in the future does not shut out those that follow', async () => {
  await report({ takenAt: later(server.clock.now(), DAY) });
  await report({ lat: 42.4 });
  expect(await kept()).toEqual([{ lat: 42.4 }]);
});

test('outside an alert, neither the agent nor a contact is shown the point', async () => {
  const { id, plan } = await raise(agent, event, { isTest: true });
  const shown = [
    plan,
    await dana.call(safetyApi.alert, { alertId: id }),
    await noticesOf(dana, 'panic'),
  ];
  expect(JSON.stringify(shown)).not.toContain(String(GARDEN.lat));
  const real = await raise(agent, event);
  expect((await dana.call(safetyApi.alert, { alertId: real.id })).point).toMatchObject(GARDEN);
});

test('when the event is over, the point is deleted and no other is taken', async () => {
  expect(await keptAfterSweepAt(later(event.end, EVENT_GRACE - 1))).toHaveLength(1);
  expect(await keptAfterSweepAt(later(event.end, EVENT_GRACE))).toEqual([]);
  await expectRefusal(report({ takenAt: event.end }), NOT_WATCHED);
});

test('cancelling the event does the same at once', async () => {
  await agent.call(eventsApi.cancel, { eventId: event.id });
  await expectRefusal(report(), NOT_WATCHED);
  expect(await keptAfterSweepAt(server.clock.now())).toEqual([]);
});

test('the point outlasts the event for the timer and its alert, and goes with the all-clear', async () => {
  await agent.call(safetyApi.setTimer, { isOn: true });
  expect(await keptAfterSweepAt(later(event.end, 40 * MINUTE))).toHaveLength(1);
  expect(await keptAfterSweepAt(later(event.end, 50 * MINUTE))).toHaveLength(1);
  expect(await report()).toEqual({ isHosting: false });
  await agent.call(safetyApi.saySafe);
  expect(await kept()).toEqual([]);
});

test.each([
  ['expires', () => server.clock.advance(DAY)],
  ["goes with its agent's account", () => agent.call(accountsApi.deleteAccount)],
])(
  "an alert that %s takes the point with it, out of the contact's activity too",
  async (_, end) => {
    await raise(agent, event);
    const locationInActivity = async () => (await noticesOf(dana, 'panic'))[0].data.location;
    expect(await locationInActivity()).toEqual(GARDEN);
    await end();
    expect(await keptAfterSweepAt(server.clock.now())).toEqual([]);
    expect(await locationInActivity()).toBeUndefined();
  },
);
