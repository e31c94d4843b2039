import { later } from '@open-house/contract/core/time';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();
const ago = (milliseconds) => later(server.clock.now(), -milliseconds);

let agent, event, buyer;
beforeEach(async () => {
  [{ agent, event }, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
});
const hostSees = async () =>
  (await agent.call(visitsApi.attendees, { eventId: event.id })).items[0];

test.each([
  ['sent at once', { made: 40, sent: 0, shown: 0 }],
  ['sent at once, on a slow network or clock', { made: 9_999, sent: 8_000, shown: 0 }],
  ['that has waited', { made: 2_345, sent: 345, shown: 2_345 }],
  ['by name', { made: 40, sent: 0, shown: 40, anonymous: false }],
])('the time that the host sees of an entry %s', async (_, { made, sent, shown, ...choices }) => {
  await cast.checkIn(buyer, event, { ...choices, checkedInAt: ago(made), sentAt: ago(sent) });
  await cast.feedback(buyer, event, { createdAt: ago(made), sentAt: ago(sent) });
  expect(await hostSees()).toMatchObject({
    checkedInAt: ago(shown),
    feedback: { createdAt: ago(shown) },
  });
});

test('an edit made while the first was still on its way is kept', async () => {
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event, { createdAt: ago(8_000), sentAt: ago(8_000) });
  await cast.feedback(buyer, event, { overall: 1, createdAt: ago(4_000), sentAt: ago(0) });
  expect((await hostSees()).feedback.overall).toBe(1);
});
