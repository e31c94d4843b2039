import { TEXTS_STOPPED } from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { expect, onTestFinished, test, vi } from 'vitest';
import { expectRefusal, useTestServer } from '../../test/test-server';
import { createServices } from '../create-services';
import { SENDER_DEADLINE_MS } from './deadline';
import { canSend, sendMessage } from './send-message';

const { server } = useTestServer();
const call = (...args) => createClient({ serverUrl: server.url })(...args);

const TEXT = { channel: 'sms', to: '+16175550123', text: 'Hello' };

test('a call to any sender is given up at the deadline', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const hanging = { channels: ['sms'], send: () => new Promise(() => {}) };
  const services = createServices(
    { codeSender: hanging, pushSender: hanging, messageSender: hanging },
    'silent',
  );
  const calls = Promise.allSettled([
    services.codeSender.send(TEXT),
    services.pushSender.send([]),
    sendMessage(services, TEXT),
  ]);
  vi.advanceTimersByTime(SENDER_DEADLINE_MS);
  const late = { reason: { code: 'ETIMEDOUT' } };
  expect(await calls).toMatchObject([late, late, { value: 'try_again' }]);
});

test("a failure is logged by its code, and never by the service's words", async () => {
  const log = { error: vi.fn() };
  const error = Object.assign(new Error(`Cannot reach ${TEXT.to}`), { code: 20429 });
  const messageSender = { channels: ['sms'], send: () => Promise.reject(error) };
  await sendMessage({ log, messageSender }, TEXT);
  expect(log.error.mock.calls).toEqual([[{ channel: 'sms', reason: 20429 }, expect.any(String)]]);
});

test('a channel that the server lacks is hidden from the app, and refuses', async () => {
  expect(await call(notificationsApi.channels)).toEqual({ channels: ['push', 'sms', 'email'] });
  server.messageSender.channels = ['email'];
  expect(await call(notificationsApi.channels)).toEqual({ channels: ['push', 'email'] });
  expect(canSend(server, 'sms')).toBe(false);
  expect(await sendMessage(server, TEXT)).toBe('refused');
});

test('someone who replied STOP is told how to get a code again', async () => {
  vi.spyOn(server.codeSender, 'send').mockRejectedValueOnce({ code: 'opted_out' });
  await expectRefusal(call(accountsApi.sendSignInCode, { phone: TEXT.to }), TEXTS_STOPPED);
});
