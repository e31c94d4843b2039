import { describe, expect, test, vi } from 'vitest';
import { loopbackService } from './loopback-service.test-data';

const service = await loopbackService();

// Expo's library reads its address when it is imported.
vi.stubEnv('EXPO_BASE_URL', service.url);
const { expoPushSender } = await import('./expo-push');

describe('Expo push', () => {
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

  test('an HTTP 200 can hold failed tickets, and each push gets its own outcome', async () => {
    service.answer = () => [
      200,
      {
        data: [
          { status: 'ok', id: 't1' },
          failure('DeviceNotRegistered'),
          failure('MessageRateExceeded'),
        ],
      },
    ];
    expect(await expoPushSender('key').send(['a', 'b', 'c'].map((token) => pushTo(token)))).toEqual(
      ['accepted', 'unregistered', 'failed'],
    );
    expect(service.requests).toMatchObject([
      { url: '/--/api/v2/push/send', authorization: 'Bearer key' },
    ]);
    expect(JSON.parse(service.requests[0].body)[0]).toMatchObject({
      to: 'a',
      data: { listingId: 'l1', route: '/activity' },
    });
  });

  test('a panic is urgent, and a long body arrives whole', async () => {
    service.answer = () => [200, { data: [{ status: 'ok', id: 't1' }] }];
    await expoPushSender('key').send([pushTo('a', { type: 'panic', body: '🏡'.repeat(500) })]);
    expect(JSON.parse(service.requests[0].body)).toMatchObject([
      { priority: 'high', channelId: 'panic', body: '🏡'.repeat(500) },
    ]);
  });

  test('a token that a receipt calls dead is reported at a later push', async () => {
    service.answer = (url) => [
      200,
      {
        data: url.endsWith('/getReceipts')
          ? { t1: failure('DeviceNotRegistered') }
          : [{ status: 'ok', id: 't1' }],
      },
    ];
    const sender = expoPushSender('key', 0);
    expect(await sender.send([pushTo('a')])).toEqual(['accepted']);
    await expect.poll(() => sender.send([pushTo('a')])).toEqual(['unregistered']);
  });

  test('an outage rejects, so that the job is retried', async () => {
    service.answer = () => [503, { errors: [{ code: 'UNAVAILABLE', message: 'Down' }] }];
    await expect(expoPushSender('key').send([pushTo('a')])).rejects.toThrow('Down');
  });
});
