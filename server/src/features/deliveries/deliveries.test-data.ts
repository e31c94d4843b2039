import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { deliveriesApi } from '@open-house/contract/deliveries/endpoints';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { smtpEmail } from '../../../../deploy/smtp-email';

/** Of the agent's first contact, oldest first. */
export async function deliveriesOf(agent) {
  const [{ id: contactId }] = (await agent.call(contactsApi.list)).items;
  return (await agent.call(deliveriesApi.ofContact, { contactId })).deliveries.toReversed();
}

export const statesOf = async (agent) => (await deliveriesOf(agent)).map(({ state }) => state);

/** For the jobs of this test alone. */
export function swap(server, services) {
  const before = { ...server };
  Object.assign(server, services);
  onTestFinished(() => void Object.assign(server, before));
}

/** Jobs then mail through real SMTP. Each of `answers` is for one try: a reply code, or 'hang'. */
export async function mailThroughSmtp(server, ...answers) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo(_, __, done) {
      const responseCode = answers.shift();
      if (responseCode !== 'hang')
        done(responseCode && Object.assign(new Error('No.'), { responseCode }));
    },
    async onData(stream, _, done) {
      received.push(await text(stream));
      done();
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const send = (email) =>
    smtpEmail(url, 'mail@example.test', answers[0] === 'hang' ? 1500 : undefined)(email);
  swap(server, { messageSender: { channels: ['email'], send } });
  return received;
}

/** Runs an agent's waiting delivery in a process that dies as soon as `services` has made its call. */
export async function crashWhileSending(server, job, agent, servicesThatDie) {
  const waiting = await server.db
    .selectFrom('deliveries')
    .select(['id as deliveryId', 'attempts'])
    .where((eb) => eb.and({ agentId: agent.id, state: 'waiting' }))
    .orderBy('at')
    .executeTakeFirstOrThrow();
  await new Promise((died, failed) => {
    const dieAfter = (call) => call.then(() => new Promise(() => died()));
    job
      .run(
        { ...server, ...servicesThatDie(dieAfter), now: server.clock.now() },
        { ...waiting, retries: 0 },
      )
      .then(failed, failed);
  });
}
