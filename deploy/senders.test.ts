import { expect, test } from 'vitest';
import createSenders from './senders';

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
