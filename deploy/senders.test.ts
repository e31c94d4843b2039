import { expect, test, vi } from 'vitest';
import { HANG, loopbackService } from './loopback-service.test-data';

const service = await loopbackService();

// Expo's library reads its address once, when it is imported, and test files share their modules.
// So no other test file may import it, or these pushes would go to the real service.
vi.stubEnv('EXPO_BASE_URL', service.url);
const { expoPushSender } = await import('./expo-push');
const { default: createSenders } = await import('./senders');

const pushTo = (deviceToken, notification = {}) => ({
  deviceToken,
  notification: {
    id: 'n1',
    type: 'offer_alert',
    title: 'Offer',
    body: 'An offer is in.',
    route: '/activity',
    data: { listingId: 'l1' },
    ...notification,
  },
});
const failure = (error) => ({ status: 'error', message: error, details: { error } });
const TICKET = { status: 'ok', id: 't1' };
const TAKEN = [200, { data: [TICKET] }];
const ACCEPTED = { outcome: 'accepted', receiptId: 't1' };

test('an HTTP 200 can hold failed tickets, and each push gets its own outcome', async () => {
  service.answer = () => [
    200,
    { data: [TICKET, failure('DeviceNotRegistered'), failure('MessageRateExceeded')] },
  ];
  const pushes = ['a', 'b', 'c'].map((token) => pushTo(token));
  expect(await expoPushSender('key').send(pushes)).toMatchObject([
    ACCEPTED,
    { outcome: 'unregistered' },
    { outcome: 'failed', reason: 'MessageRateExceeded' },
  ]);
  expect(service.requests).toMatchObject([
    { url: '/--/api/v2/push/send', authorization: 'Bearer key' },
  ]);
});

test('every push wakes a dozing phone, a panic sounds as an alarm, and a long body arrives whole', async () => {
  service.answer = () => [200, { data: [TICKET, TICKET] }];
  const body = '🏡'.repeat(500);
  await expoPushSender('key').send([pushTo('a'), pushTo('b', { type: 'panic', body })]);
  expect(JSON.parse(service.requests[0].body)).toMatchObject([
    {
      to: 'a',
      priority: 'high',
      channelId: 'default',
      data: { listingId: 'l1', route: '/activity' },
    },
    { to: 'b', priority: 'high', channelId: 'panic', body },
  ]);
});

test('only a question about one time gets the Approve button', async () => {
  service.answer = () => [200, { data: [TICKET, TICKET] }];
  const data = { requestId: 'r1', slot: '2037-03-07T15:00:00.000Z' };
  const pushes = [pushTo('a', { data }), pushTo('b', { data: { requestId: 'r2' } })];
  await expoPushSender('key').send(pushes);
  const [single, several] = JSON.parse(service.requests[0].body);
  expect(single).toMatchObject({ categoryId: 'approve_showing', data });
  expect(several).not.toHaveProperty('categoryId');
});

test('receipts give the last word, and those that are not ready are left out', async () => {
  const data = {
    t1: { status: 'ok' },
    t2: failure('DeviceNotRegistered'),
    t3: failure('InvalidCredentials'),
  };
  service.answer = () => [200, { data }];
  expect(await expoPushSender('key').readReceipts(['t1', 't2', 't3', 't4'])).toEqual({
    t1: { outcome: 'accepted' },
    t2: { outcome: 'unregistered', reason: 'DeviceNotRegistered' },
    t3: { outcome: 'failed', reason: 'InvalidCredentials' },
  });
});

test('an outage rejects, so that the push is tried again', async () => {
  service.answer = () => [503, { errors: [{ code: 'UNAVAILABLE', message: 'Down' }] }];
  await expect(expoPushSender('key').send([pushTo('a')])).rejects.toThrow('Down');
});

test('throttling is waited out', async () => {
  const throttled = [429, { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down' }] }];
  service.answer = () => (service.requests.length === 1 ? throttled : TAKEN);
  expect(await expoPushSender('key').send([pushTo('a')])).toEqual([ACCEPTED]);
});

test('ordinary sends that hang hold up no panic, and are given up', async () => {
  service.answer = (_, body) => (body.includes('panic') ? TAKEN : HANG);
  const sender = expoPushSender('key', 3_000);
  const givenUp = vi.fn();
  const hanging = Array.from({ length: 6 }, () => sender.send([pushTo('a')]).catch(givenUp));
  await expect.poll(() => service.requests).toHaveLength(6);
  expect(await sender.send([pushTo('b', { type: 'panic' })])).toEqual([ACCEPTED]);
  expect(givenUp).not.toHaveBeenCalled();
  await Promise.all(hanging);
  expect(givenUp).toHaveBeenCalledTimes(6);
});

test('each service is on only when all its settings are given', () => {
  expect(createSenders({})).toEqual({});
  expect(
    createSenders({ SMTP_URL: 'smtp://127.0.0.1', SMTP_FROM: 'codes@example.test' }),
  ).toMatchObject({
    codeSender: { channels: ['email'] },
    messageSender: { channels: ['email'] },
  });
  expect(() => createSenders({ TWILIO_ACCOUNT_SID: 'AC123', TWILIO_FROM: '+16175550100' })).toThrow(
    'set TWILIO_AUTH_TOKEN too.',
  );
});
