import twilio from 'twilio';
import { expect, test } from 'vitest';
import { codesThrough } from './codes';
import { HANG, loopbackService } from './loopback-service.test-data';
import { twilioTexts } from './twilio-texts';

const service = await loopbackService();
const TEXT = { channel: 'sms', to: '+16175550123', text: 'Your code is 123456.' };

function send(message = TEXT, timeout = undefined) {
  const client = twilio('AC123', 'secret', { timeout });
  client.api.baseUrl = service.url;
  return twilioTexts(client, '+16175550100', 150)(message);
}
const sendCode = () => codesThrough({ channels: ['sms'], send }).send(TEXT);

const state = (status, code = null) => [200, { sid: 'SM1', status, error_code: code }];
const error = (status, code) => [status, { status, code, message: 'No.' }];
function answerInTurn(...answers) {
  service.answer = () => (answers.length > 1 ? answers.shift() : answers[0]);
}

test("Twilio gets a form with the account's credentials", async () => {
  answerInTurn(state('queued'), state('sent'));
  expect(await sendCode()).toEqual({ notice: 'We texted you a code.' });
  expect(service.requests[0]).toMatchObject({
    url: '/2010-04-01/Accounts/AC123/Messages.json',
    authorization: `Basic ${btoa('AC123:secret')}`,
  });
  expect(Object.fromEntries(new URLSearchParams(service.requests[0].body))).toEqual({
    From: '+16175550100',
    To: TEXT.to,
    Body: TEXT.text,
  });
});

test('a text from an unregistered sender is refused, though Twilio took it at first', async () => {
  answerInTurn(state('queued'), state('sending'), state('undelivered', 30034));
  expect(await send()).toEqual({ outcome: 'refused', reason: 'Twilio 30034' });
  await expect(sendCode()).rejects.toMatchObject({ code: 'Twilio 30034' });
});

test('a bad number is told from one that replied STOP', async () => {
  answerInTurn(error(400, 21211), error(400, 21610));
  expect(await send()).toMatchObject({ outcome: 'refused' });
  expect(await send()).toMatchObject({ outcome: 'opted_out' });
  await expect(sendCode()).rejects.toMatchObject({ code: 'opted_out' });
});

test.each([
  ['throttling', [error(429, 20429)], 20429],
  ['an outage', [error(503, 20503)], 20503],
  ['a full queue', [state('queued'), state('failed', 30001)], 30001],
])('%s rejects, to be tried again', async (_, answers, code) => {
  answerInTurn(...answers);
  await expect(send()).rejects.toMatchObject({ code });
});

test('a request that hangs is given up', async () => {
  answerInTurn(HANG);
  await expect(send(TEXT, 100)).rejects.toThrow(/timeout/i);
});

test.each([
  ['fails', error(503, 20503)],
  ['hangs', HANG],
  ['finds it still queued', state('queued')],
])('a text that was taken stays accepted when the look at it %s', async (_, look) => {
  answerInTurn(state('queued'), look);
  expect(await send()).toEqual({ outcome: 'accepted' });
});
