import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { links } from '@open-house/contract/core/links';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { NOT_HTTPS } from '@open-house/contract/crm/connection';
import { crmApi } from '@open-house/contract/crm/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { Webhook } from 'standardwebhooks';
import { beforeEach, describe, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { loopbackSite } from '../../outbound/loopback-site.test-data';
import { guardedRequests } from '../../outbound/send-request';
import { visitorFiling } from '../contacts/file-visitors';
import { consenting, folderOf } from '../contacts/folder.test-data';
import {
  crashWhileSending,
  deliveriesOf,
  mailThroughSmtp,
  statesOf,
  swap,
} from '../deliveries/deliveries.test-data';
import { browserOf } from '../door/browser.test-data';
import { connect } from './connect';
import { leadSending } from './send-lead';

const site = await loopbackSite();
const followUpBoss = { url: `${site.url}/v1`, system: 'OpenHouse', systemKey: 'system-key' };
const { server, cast } = useTestServer({ operator: { followUpBoss } });

beforeEach(() => server.db.deleteFrom('deliveries').execute());

const BOSS = { kind: 'follow_up_boss', apiKey: 'made-up-key-for-tests-9876' };
const HOOK = { kind: 'webhook', url: `${site.url}/catch/hidden-path` };
const MAIL = { kind: 'email', address: 'leads@crm.example.test' };
const GUS = {
  ...consenting('Gus Guest', '617-555-0101'),
  email: 'gus@example.test',
  hasHomeToSell: true,
  answers: { preapproved: true },
};

const posted = () =>
  site.requests.filter(({ method }) => method === 'POST').map(({ body }) => JSON.parse(body));
const answering = (status, headers, body) =>
  (site.answer = (response) => response.writeHead(status, headers).end(body));

async function wait(...spans) {
  for (const span of spans) {
    server.clock.advance(span);
    expect(await server.runJobs()).toEqual([]);
  }
}

async function connected(connection) {
  const house = await cast.openHouse();
  const { signingSecret } = await house.agent.call(crmApi.connect, connection);
  async function visit(facts = {}) {
    const id = crypto.randomUUID();
    await cast.addGuest(house.agent, house.event, { ...GUS, id, ...facts });
    await server.runJob(visitorFiling, { visitId: id });
    return id;
  }
  return { ...house, signingSecret, visit };
}

/** The site takes the request and never answers. */
async function hangOnce() {
  const { sendRequest } = server;
  site.answer = () => {};
  server.sendRequest = (request) => sendRequest({ ...request, deadlineMs: 1000 });
  await wait(0).finally(() => Object.assign(server, { sendRequest }));
}

const crashOnce = (agent) =>
  crashWhileSending(server, leadSending, agent, (dieAfter) => ({
    sendRequest: (request) => dieAfter(server.sendRequest(request)),
  }));

test('only named, unrepresented visitors since the connection leave the app, each once', async () => {
  const { agent, event } = await cast.openHouse();
  const checkedInAt = server.clock.now();
  await cast.addGuest(agent, event, consenting('Earl Early', '617-555-0102'));
  server.clock.advance(MINUTE);
  await agent.call(crmApi.connect, HOOK);
  for (const facts of [
    {},
    {},
    { anonymous: true },
    { guestName: 'Rae', represented: true },
    { guestName: 'Quin Queued', checkedInAt },
  ])
    await cast.addGuest(agent, event, { ...GUS, ...facts });
  await cast.checkIn(await cast.buyer(), event, { phone: '617-555-0103' });
  const card = await browserOf(server).open(links.ecard(agent.agentCode));
  for (const message of ['Call me', 'Call me'])
    await card.submit({ name: 'Lea Lead', phone: '617-555-0104', message });
  await wait(0, DAY);
  expect(
    posted()
      .map(({ data }) => data.name)
      .sort(),
  ).toEqual(['Gus Guest', 'Lea Lead']);
});

test.each(
  Object.entries({
    'an opt-out': ({ agent }) => agent.call(textingApi.optOut, GUS),
    'a deleted account': ({ buyer }) => buyer.call(accountsApi.deleteAccount),
    'a newly linked agent': async ({ buyer }) =>
      buyer.call(buyersApi.saveProfile, { agentCode: (await cast.agent()).agentCode }),
    'disconnecting, even to connect again': ({ agent }) =>
      agent.call(crmApi.disconnect).then(() => agent.call(crmApi.connect, HOOK)),
  }),
)('a lead that waits out an outage does not go after %s', async (_, change) => {
  const [{ agent, event }, buyer] = [await connected(HOOK), await cast.buyer()];
  answering(503);
  await cast.checkIn(buyer, event, GUS);
  await wait(0);
  await change({ agent, buyer });
  await wait(DAY);
  expect(posted()).toHaveLength(1);
});

test('nothing goes for an entry that was removed', async () => {
  const { agent, event, visit } = await connected(HOOK);
  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId: await visit() });
  await wait(0);
  expect(posted()).toEqual([]);
});

test('no key, secret or address of a webhook is stored in the clear, or given back', async () => {
  const [boss, hook] = [await connected(BOSS), await connected(HOOK)];
  expect(await tablesHolding(server, [BOSS.apiKey, 'hidden-path', hook.signingSecret])).toEqual([]);
  expect((await boss.agent.call(crmApi.get)).connection.label).toBe('Key ending in 9876');
  expect((await hook.agent.call(crmApi.get)).connection.label).toBe(`127.0.0.1:${site.port}`);
});

describe('Follow Up Boss', () => {
  const listingEvents = () =>
    (site.answer = (response, { method }) =>
      response.writeHead(method === 'GET' ? 200 : 201).end(JSON.stringify({ events: posted() })));

  test('a lead is an event, with its answers and its home', async () => {
    const { agent, visit } = await connected(BOSS);
    await visit();
    await wait(0);
    expect(site.requests).toMatchObject([
      {
        url: '/v1/events',
        headers: {
          authorization: `Basic ${btoa(`${BOSS.apiKey}:`)}`,
          'x-system-key': 'system-key',
        },
      },
    ]);
    expect(posted()[0]).toMatchObject({
      type: 'Visited Open House',
      message:
        'Visited 12 Elm Street\nHas a home to sell · Preapproved\nAgreed to texts: yes. Agreed to email: no.',
      person: {
        firstName: 'Gus',
        lastName: 'Guest',
        emails: [{ value: GUS.email }],
        phones: [{ value: '+16175550101' }],
      },
      property: { street: '12 Elm Street', code: '02139', price: 500000 },
    });
    expect(await statesOf(agent)).toEqual(['sent']);
  });

  test('it waits as long as a throttle asks', async () => {
    const { agent, visit } = await connected(BOSS);
    answering(429, { 'retry-after': '9' });
    await visit();
    await wait(0, 8_000);
    expect([site.requests.length, await statesOf(agent)]).toEqual([1, ['waiting']]);
    answering(200);
    await wait(1_000);
    expect(await statesOf(agent)).toEqual(['sent']);
  });

  test.each(Object.entries({ 'a hang': hangOnce, 'a crash': crashOnce }))(
    'an event that arrived before %s is not posted again',
    async (_, interrupt) => {
      const { agent, visit } = await connected(BOSS);
      await visit();
      await interrupt(agent);
      listingEvents();
      await wait(MINUTE);
      expect([posted().length, await statesOf(agent)]).toEqual([1, ['sent']]);
    },
  );

  test('a refused key stops the requests and tells the agent, and a new key sends what waited', async () => {
    const { agent, visit } = await connected(BOSS);
    answering(401);
    for (const guestName of ['Al', 'Bo']) await visit({ guestName }).then(() => wait(0));
    expect(site.requests).toHaveLength(1);
    expect(await noticesOf(server, agent, 'crm_stopped')).toHaveLength(1);
    await expect(agent.call(crmApi.sendTest)).rejects.toThrow('refused the API key');

    site.requests = [];
    answering(200);
    await agent.call(crmApi.connect, BOSS);
    await wait(0);
    expect(
      posted()
        .map(({ person }) => person.firstName)
        .sort(),
    ).toEqual(['Al', 'Bo']);
  });

  test('a refusal shows on the contact, which can be sent again, and an ignored source is no success', async () => {
    const { agent, visit } = await connected(BOSS);
    answering(400, {}, '{"errorMessage": "Bad phone"}');
    await visit();
    await wait(0, DAY);
    expect(await deliveriesOf(agent)).toMatchObject([
      { state: 'failed', reason: expect.stringContaining('Bad phone') },
    ]);
    answering(204);
    await expect(agent.call(crmApi.sendTest)).rejects.toThrow('ignores the source');
    answering(200);
    await agent.call(crmApi.retry, { contactId: (await folderOf(agent))[0].id });
    await wait(0);
    expect(await statesOf(agent)).toEqual(['sent']);
  });
});

describe('a webhook', () => {
  test('each try is signed as the standard says, under one id, through a hang and a redirect', async () => {
    const { agent, signingSecret, visit } = await connected(HOOK);
    await visit();
    await hangOnce();
    answering(302, { location: `${site.url}/elsewhere` });
    await wait(MINUTE);
    answering(204);
    await wait(5 * MINUTE, DAY);

    const [{ id, state }] = await deliveriesOf(agent);
    expect([state, site.requests.length]).toEqual(['sent', 3]);
    for (const { url, headers, body } of site.requests) {
      const signature = new Webhook(signingSecret).sign(
        id,
        new Date(headers['webhook-timestamp'] * 1000),
        body,
      );
      expect([url, headers['webhook-id'], headers['webhook-signature']]).toEqual([
        '/catch/hidden-path',
        id,
        signature,
      ]);
    }
  });

  test.each([
    [410, 1],
    [500, 10],
  ])('after %i it is turned off at try %i, until a test lead arrives', async (status, tries) => {
    const { agent, visit } = await connected(HOOK);
    answering(status);
    await visit();
    await wait(...Array(tries + 1).fill(DAY));
    expect([site.requests.length, await statesOf(agent)]).toEqual([tries, ['failed']]);
    expect(await noticesOf(server, agent, 'crm_stopped')).toHaveLength(1);

    answering(200);
    await agent.call(crmApi.sendTest);
    expect(JSON.stringify(posted().at(-1))).not.toContain('null');
    await wait(0);
    expect(await statesOf(agent)).toEqual(['sent']);
  });

  test('in production it takes only https, and reaches no private address', async () => {
    const { agent, visit } = await connected(HOOK);
    await expectRefusal(
      connect({ ...server, publicUrl: 'https://homes.example.test' }, agent.id, HOOK),
      NOT_HTTPS,
    );
    swap(server, { sendRequest: guardedRequests() });
    await visit();
    await wait(0);
    expect(site.requests).toEqual([]);
    expect((await agent.call(crmApi.get)).connection.problem).toContain(
      'not on the public internet',
    );
  });
});

describe('a lead email address', () => {
  test("the email has the tags and the lines, and a visitor's words add no field", async () => {
    const { visit } = await connected(MAIL);
    await visit({ guestName: 'Gus "<i>"\nEmail: other@example.test' });
    await wait(0);
    const [{ text, html }] = server.messageSender.sentTo(MAIL.address);
    expect(text.match(/^(Email|Phone|Financing): .*/gm)).toEqual([
      `Email: ${GUS.email}`,
      'Phone: (617) 555-0101',
      'Financing: Preapproved',
    ]);
    expect(html).toContain('<meta name="lead_information_version" content="1.0"/>');
    expect(html).toContain('<meta name="lead_name" content="Gus &quot;&lt;i>&quot; |');
  });

  test('over SMTP it outlasts a throttle and a hang, and an unknown mailbox stops it', async () => {
    const { agent, visit } = await connected(MAIL);
    const received = await mailThroughSmtp(server, 451, 'hang', undefined, 550);
    await visit();
    await wait(0, MINUTE, 5 * MINUTE);
    expect([received.length, await statesOf(agent)]).toEqual([1, ['sent']]);
    await visit({ guestName: 'Ida' });
    await wait(0);
    expect(await noticesOf(server, agent, 'crm_stopped')).toHaveLength(1);
  });
});
