import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { buyersApi, UNKNOWN_AGENT_CODE } from '@open-house/contract/buyers/endpoints';
import { INVALID, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { endAgentLink } from './agent-link';

const { server, cast } = useTestServer();
const OUTSIDE_AGENT = { name: 'Nora Quinn', phone: '+17815550164' };

let buyer, agent;
beforeEach(async () => {
  [buyer, agent] = await Promise.all([cast.buyer(), cast.agent({ displayName: 'Robin Rep' })]);
});

const save = (changes) => buyer.call(buyersApi.saveProfile, changes);
const preview = (agentCode) => buyer.call(agentsApi.preview, { agentCode });
const linkNews = async (person) =>
  (await noticesOf(server, person, 'agent_link_changed')).map(({ title }) => title).sort();

test('a field left out stays, and null or a blank clears it', async () => {
  await save({
    preapproved: true,
    firstTime: false,
    downPayment: '$60,000.50',
    monthsSearching: 0,
  });
  expect(await save({ preapproved: null, monthsSearching: '' })).toMatchObject({
    preapproved: null,
    firstTime: false,
    downPayment: '60000.50',
    monthsSearching: null,
    anonCode: buyer.anonCode,
  });
});

test('a preview names the agent, links nobody and tells nobody', async () => {
  expect(await preview(` ${agent.agentCode.toLowerCase()} `)).toEqual({
    id: agent.id,
    name: 'Robin Rep',
    brokerage: 'Harbor Realty',
    photoId: null,
  });
  expect((await save({})).agent).toBeNull();
  expect(await linkNews(agent)).toEqual([]);
});

test("an unverified agent's code links nobody, and saves none of the answers beside it", async () => {
  const { agentCode } = await cast.agent({ status: 'pending' });
  await expectRefusal(save({ agentCode, preapproved: true }), UNKNOWN_AGENT_CODE);
  expect(await save({})).toMatchObject({ preapproved: null, agent: null });
});

test('twenty wrong agent codes close both ways of trying one for 15 minutes', async () => {
  for (let guess = 0; guess < 20; guess += 1)
    await expectRefusal(preview('AAAAAA'), UNKNOWN_AGENT_CODE);
  await expectRefusal(save({ agentCode: agent.agentCode }), TOO_MANY_TRIES);
  server.clock.advance(15 * MINUTE);
  expect((await preview(agent.agentCode)).id).toBe(agent.id);
});

test('linking tells the agent once, live, however often it is sent', async () => {
  const { messages } = await openLive(server, agent);
  await Promise.all(Array.from({ length: 5 }, () => save({ agentCode: agent.agentCode })));
  expect(await linkNews(agent)).toEqual(['Bea Buyer is now your client']);
  await expect.poll(() => messages).toContainEqual({ type: 'changed', topic: 'clients' });
});

test.each([
  ['no agent', async () => ({ agentCode: null }), null],
  ['an outside agent', async () => ({ outsideAgent: OUTSIDE_AGENT }), OUTSIDE_AGENT],
  [
    'another agent',
    async () => ({ agentCode: (await cast.agent()).agentCode }),
    { name: 'Alex Agent' },
  ],
])('choosing %s ends the link, and the former agent is told', async (_, choice, shown) => {
  await save({ agentCode: agent.agentCode });
  expect(await save(await choice())).toMatchObject({ agent: shown });
  expect(await linkNews(agent)).toContain('Bea Buyer is no longer your client');
});

test('an outside agent needs a name and a number, reaches the host, and gives way to a code', async () => {
  await expectRefusal(save({ outsideAgent: { name: 'Nora Quinn' } }), INVALID);
  await expectRefusal(save({ outsideAgent: OUTSIDE_AGENT, agentCode: agent.agentCode }), INVALID);
  await save({ outsideAgent: { ...OUTSIDE_AGENT, phone: '781.555.0164' } });

  const { agent: host, event } = await cast.openHouse();
  await cast.checkIn(buyer, event);
  const { items } = await host.call(visitsApi.attendees, { eventId: event.id });
  expect(items).toMatchObject([{ represented: true, buyerAgent: OUTSIDE_AGENT }]);

  await save({ agentCode: agent.agentCode });
  expect((await save({ agentCode: null })).agent).toBeNull();
});

test('an agent can end their own link, and not a link to someone else', async () => {
  const context = { ...server, now: server.clock.now() };
  const linkedId = async () => (await buyer.call(accountsApi.me)).buyerProfile.agentId;
  await save({ agentCode: agent.agentCode });
  await endAgentLink(context, buyer.id, await cast.agent());
  expect(await linkedId()).toBe(agent.id);
  await endAgentLink(context, buyer.id, agent);
  expect(await linkedId()).toBeNull();
  expect(await linkNews(buyer)).toEqual(['Robin Rep is no longer your agent']);
});

test('a new anonymous code is used from then on, and past visits keep theirs', async () => {
  const { agent: host, listing, event } = await cast.openHouse();
  await cast.checkIn(buyer, event);
  const { anonCode } = await buyer.call(buyersApi.renewAnonCode);
  server.clock.advance(MINUTE);
  await cast.checkIn(buyer, await cast.event(host, listing));

  const { items } = await host.call(visitsApi.visitors, { listingId: listing.id });
  expect(anonCode).not.toBe(buyer.anonCode);
  expect(items.map((visit) => visit.anonCode)).toEqual([anonCode, buyer.anonCode]);
});
