import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { SMTPServer } from 'smtp-server';
import twilio from 'twilio';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { smtpEmail } from './smtp-email';
import { twilioTexts } from './twilio-texts';

let requests, answer;
beforeEach(() => {
  requests = [];
});

const service = createServer(async (request, response) => {
  const bytes = await buffer(request);
  const body = String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
  requests.push({ url: request.url, authorization: request.headers.authorization, body });
  const [status, reply] = answer(request.url, body);
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
}).listen(0, '127.0.0.1');
await once(service, 'listening');
afterAll(() => void service.close());
const serviceUrl = `http://127.0.0.1:${service.address().port}`;

// Expo's library reads its address when it is imported.
vi.stubEnv('EXPO_BASE_URL', serviceUrl);
const { expoPushSender } = await import('./expo-push');
const { default: createSenders } = await import('./senders');

const CODE = { code: '123456', subject: 'Your code', text: 'Your code is 123456.' };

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
    answer = () => [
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
    expect(requests).toMatchObject([{ url: '/--/api/v2/push/send', authorization: 'Bearer key' }]);
    expect(JSON.parse(requests[0].body)[0]).toMatchObject({
      to: 'a',
      data: { listingId: 'l1', route: '/activity' },
    });
  });

  test('a panic is urgent, and a long body arrives whole', async () => {
    answer = () => [200, { data: [{ status: 'ok', id: 't1' }] }];
    await expoPushSender('key').send([pushTo('a', { type: 'panic', body: '🏡'.repeat(500) })]);
    expect(JSON.parse(requests[0].body)).toMatchObject([
      { priority: 'high', channelId: 'panic', body: '🏡'.repeat(500) },
    ]);
  });

  test('a token that a receipt calls dead is reported at a later push', async () => {
    answer = (url) => [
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
    answer = () => [503, { errors: [{ code: 'UNAVAILABLE', message: 'Down' }] }];
    await expect(expoPushSender('key').send([pushTo('a')])).rejects.toThrow('Down');
  });
});

test("Twilio gets a form with the account's credentials, and its refusal rejects", async () => {
  const client = twilio('AC123', 'secret');
  client.api.baseUrl = serviceUrl;
  const send = () =>
    twilioTexts(client, '+16175550100').send({ ...CODE, channel: 'sms', to: '+16175550123' });

  answer = () => [201, { sid: 'SM1', status: 'queued' }];
  expect((await send()).notice).not.toContain(CODE.code);
  expect(requests).toMatchObject([
    {
      url: '/2010-04-01/Accounts/AC123/Messages.json',
      authorization: `Basic ${btoa('AC123:secret')}`,
    },
  ]);
  expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
    From: '+16175550100',
    To: '+16175550123',
    Body: CODE.text,
  });

  answer = () => [400, { code: 21211, status: 400, message: 'Invalid To number' }];
  await expect(send()).rejects.toMatchObject({ code: 21211 });
});

test('SMTP delivers the code to the one address', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  const sender = smtpEmail(`smtp://127.0.0.1:${smtp.server.address().port}`, 'codes@example.test');
  await sender.send({ ...CODE, channel: 'email', to: 'bea@example.test' });
  expect(received).toEqual([
    { to: ['bea@example.test'], message: expect.stringContaining(CODE.text) },
  ]);
});

test('each service is on only when all its settings are given', () => {
  expect(createSenders({})).toEqual({});
  expect(
    createSenders({ SMTP_URL: 'smtp://127.0.0.1', SMTP_FROM: 'codes@example.test' }).codeSender
      .channels,
  ).toEqual(['email']);
  expect(() => createSenders({ TWILIO_ACCOUNT_SID: 'AC123', TWILIO_FROM: '+16175550100' })).toThrow(
    'set TWILIO_AUTH_TOKEN too.',
  );
});
