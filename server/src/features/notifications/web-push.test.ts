import { randomUUID } from 'node:crypto';
import { api } from '@open-house/contract/api';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { loopbackSite } from '../../outbound/loopback-site.test-data';
import { guardedRequests } from '../../outbound/send-request';
import { notify } from './notify';
import { sendPushes } from './send-pushes';
import { browserAt } from './web-push.test-data';

const service = await loopbackSite();
const { server, cast } = useTestServer({ hasSenders: false, logLevel: 'silent' });

const NOTICE = {
  type: 'offer_alert',
  title: 'An offer',
  body: 'At noon',
  route: '/buyer',
  data: {},
};

let person, browser;
beforeEach(async () => {
  [person, browser] = [await cast.buyer(), browserAt(service.url)];
  await person.call(api.notifications.registerWebPush, browser.subscription);
});

const context = (changes) => ({ ...server, now: server.clock.now(), ...changes });
const statuses = async () =>
  (await noticesOf(server, person, NOTICE.type)).map((it) => it.pushStatus);
async function tell(words) {
  server.clock.advance(1);
  await notify(context(), [person.id], { ...NOTICE, ...words });
  await server.runJobs();
}

test('with no sender set up, a browser gets a push that only it can read, signed with the published key', async () => {
  await tell({ title: '🏠'.repeat(200), body: '🏡'.repeat(2000) });
  const [{ headers, body }] = service.requests;
  expect(browser.decrypt(body)).toMatchObject({ route: '/buyer', body: `${'🏡'.repeat(499)}…` });
  expect(body.length).toBeLessThanOrEqual(4096);
  expect(headers).toMatchObject({ ttl: '86400', urgency: 'high', 'content-encoding': 'aes128gcm' });
  expect(await statuses()).toEqual(['accepted']);

  const bytesOf = (text) => Buffer.from(text, 'base64url');
  const { publicKey } = await cast.stranger.call(api.notifications.webPushKey);
  const [, head, claims, signature] = /^vapid t=(.+)\.(.+)\.(.+), k=/.exec(headers.authorization);
  const ecdsa = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', bytesOf(publicKey), ecdsa, false, ['verify']);
  expect(
    await crypto.subtle.verify(ecdsa, key, bytesOf(signature), Buffer.from(`${head}.${claims}`)),
  ).toBe(true);
  expect(JSON.parse(bytesOf(claims))).toMatchObject({ aud: service.url });
});

test.each([
  ['throttles', (response) => response.writeHead(429).end()],
  ['drops the connection', (response) => response.destroy()],
])('a push is tried again when the service %s', async (_, answer) => {
  service.answer = answer;
  await tell();
  expect(await statuses()).toEqual(['failed']);
  service.answer = (response) => response.writeHead(201).end();
  await server.runJobs();
  expect(await statuses()).toEqual(['accepted']);
});

test.each([404, 410])('a subscription is dropped when the service answers %i', async (status) => {
  service.answer = (response) => response.writeHead(status).end();
  await tell();
  await tell();
  expect(await statuses()).toEqual(['failed', 'no_device']);
});

test('so is one whose key is no key', async () => {
  const { endpoint, keys } = browser.subscription;
  await person.call(api.notifications.registerWebPush, {
    endpoint,
    keys: { ...keys, p256dh: 'B'.repeat(87) },
  });
  await tell();
  await tell();
  expect(await statuses()).toEqual(['failed', 'no_device']);
});

test('in production, an endpoint on a private address is dropped and sent nothing', async () => {
  const [{ id }] = await notify(context(), [person.id], NOTICE);
  await sendPushes(context({ sendRequest: guardedRequests() }), [id]);
  await tell();
  expect(await statuses()).toEqual(['failed', 'no_device']);
  expect(service.requests).toEqual([]);
});

test('signing out ends it', async () => {
  await person.call(api.accounts.signOut);
  await tell();
  expect(service.requests).toEqual([]);
});

test('an emergency contact gets a panic alert this way, and the agent is told so', async () => {
  const [agent, phone] = [await cast.agent(), '+16175550177'];
  await server.db.updateTable('users').set({ phone }).where('id', '=', person.id).execute();
  const { contacts } = await agent.call(api.safety.addContact, { name: 'Bea', phone });
  expect(contacts).toMatchObject([{ getsPush: true }]);
  await agent.call(api.safety.raiseAlert, { id: randomUUID(), token: randomUUID() });
  await server.runJobs();
  expect(service.requests.map(({ body }) => browser.decrypt(body).type)).toEqual(['panic']);
});
