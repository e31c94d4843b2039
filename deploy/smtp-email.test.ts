import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpEmail } from './smtp-email';

const EMAIL = { channel: 'email', to: 'bea@example.test', subject: 'Sunday', text: 'Come by.' };

async function loopbackSmtp(handlers = {}, timeoutMs = undefined) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ to, message: await text(stream) });
      done();
    },
    ...handlers,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return { received, send: smtpEmail(url, 'Open House <mail@example.test>', timeoutMs) };
}

const answering = (responseCode) => (_, __, done) =>
  done(Object.assign(new Error('No.'), { responseCode }));

test('an email arrives with both bodies, its name, reply address and headers', async () => {
  const { send, received } = await loopbackSmtp();
  const answer = await send({
    ...EMAIL,
    html: '<p>Come by.</p>',
    fromName: 'Ann Agent',
    replyTo: 'ann@example.test',
    headers: { 'List-Unsubscribe': '<https://homes.example.test/stop>' },
  });
  expect(answer).toEqual({ outcome: 'accepted' });
  expect(received[0].message.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Ann Agent <mail@example.test>',
      'Reply-To: ann@example.test',
      'List-Unsubscribe: <https://homes.example.test/stop>',
      'Come by.',
      '<p>Come by.</p>',
    ]),
  );
});

test('a line break in a name or a subject adds no header and no recipient', async () => {
  const { send, received } = await loopbackSmtp();
  const typed = 'Ann\r\nBcc: other@example.test';
  await send({ ...EMAIL, fromName: typed, subject: typed });
  expect(received).toEqual([{ to: [EMAIL.to], message: expect.not.stringMatching(/^Bcc:/m) }]);
});

test('an unknown mailbox is refused for good', async () => {
  const { send } = await loopbackSmtp({ onRcptTo: answering(550) });
  expect(await send(EMAIL)).toEqual({ outcome: 'refused', reason: 'SMTP 550' });
});

test.each([
  ['throttling', 'onRcptTo', 451],
  ["a refusal of the operator's own address", 'onMailFrom', 553],
])('%s rejects, to be tried again', async (_, step, responseCode) => {
  const { send } = await loopbackSmtp({ [step]: answering(responseCode) });
  await expect(send(EMAIL)).rejects.toMatchObject({ responseCode });
});

test('a server that hangs is given up', async () => {
  const { send } = await loopbackSmtp({ onConnect() {} }, 200);
  await expect(send(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
