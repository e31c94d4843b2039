import cookie from '@fastify/cookie';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { linkRequest } from '@open-house/contract/private-links/private-link';
import Fastify from 'fastify';
import { h } from 'preact';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { tablesHolding } from '../../../test/tables-holding';
import { useTestServer } from '../../../test/test-server';
import { definePages } from '../../pages/define-pages';
import { resetPassword } from '../accounts/codes.test-data';
import { issueLink } from './issue-link';
import { linkPage } from './link-page';
import { NOTE, shareNote } from './scene.test-data';

const { server, cast } = useTestServer();

const VOTE = { name: 'vote', path: (token) => `/vote/${token}`, lasts: 1_000 };

const pages = Fastify().register(cookie);
const votes = [];
beforeAll(() => {
  const show = ({ link }) => h('p', null, link.subjectId);
  const submit = async (_, { vote }) => `/thanks/${votes.push(vote)}`;
  definePages(linkPage(NOTE, { show }), linkPage(VOTE, { show, submit }))(pages, server);
});

let agent, listing, link;
beforeEach(async () => {
  agent = await cast.agent();
  listing = await cast.listing(agent);
  link = await shareNote(server, agent, listing);
});

const listed = async (filter) => (await agent.call(privateLinksApi.list, filter)).items;
const issueVote = () =>
  issueLink({ ...server, now: server.clock.now() }, VOTE, { subjectId: listing.id });

test('a link opens its own page alone, uncached and unindexed, and its token is stored nowhere', async () => {
  expect(await pages.inject(link.url)).toMatchObject({
    body: expect.stringContaining(listing.id),
    headers: { 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' },
  });
  expect((await pages.inject(link.url.replace('/note/', '/vote/'))).statusCode).toBe(404);
  expect(await tablesHolding(server, [link.url.split('/').at(-1)])).toEqual([]);
});

test('a reset through an unproved email stops it until the owner keeps it', async () => {
  const other = await shareNote(server, agent, listing);
  const countWorking = async () => {
    const replies = await Promise.all([link, other].map(({ url }) => pages.inject(url)));
    return replies.filter(({ statusCode }) => statusCode === 200).length;
  };
  const owner = await resetPassword(server, agent);
  expect(await countWorking()).toBe(0);
  for (const [index, { id }] of (await owner.call(accountsApi.pausedLinks)).links.entries())
    await owner.call(accountsApi.answerPausedLink, { pausedLinkId: id, keep: index === 0 });
  expect(await countWorking()).toBe(1);
});

test('it works until it expires, and then says so', async () => {
  server.clock.advance(NOTE.lasts - 1);
  expect((await pages.inject(link.url)).statusCode).toBe(200);
  server.clock.advance(1);
  expect((await pages.inject(link.url)).body).toContain('This link has expired.');
  expect(await listed()).toMatchObject([{ status: 'expired' }]);
});

test('a form that was left open does nothing once its link has stopped', async () => {
  const { url } = await issueVote();
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const vote = (choice) => pages.inject({ method: 'POST', url, headers, body: `vote=${choice}` });
  await vote('early');
  server.clock.advance(VOTE.lasts);
  expect((await vote('late')).statusCode).toBe(410);
  expect(votes).toEqual(['early']);
});

test.each([
  [' Olive@Example.test', 'olive@example.test', 'email'],
  ['(617) 555-0100', '+16175550100', 'sms'],
])('the server sends it to %s', async (typed, to, channel) => {
  const input = linkRequest.validateSync({ recipient: 'Olive', sendTo: typed });
  const { url, isSent } = await shareNote(server, agent, listing, input);
  expect(isSent).toBe(true);
  expect(server.messageSender.sentTo(to)).toMatchObject([
    { channel, text: expect.stringContaining(url) },
  ]);
});

test('when sending fails, the agent is given a working link to share', async () => {
  server.messageSender.outcomeOf = ({ to }) => (to.startsWith('down') ? 'try_again' : 'accepted');
  const { url, isSent } = await shareNote(server, agent, listing, { sendTo: 'down@example.test' });
  expect(isSent).toBe(false);
  expect((await pages.inject(url)).statusCode).toBe(200);
});

test('an agent sees the links that they issued, and no others', async () => {
  const [second, other] = await Promise.all([cast.listing(agent), cast.agent()]);
  await shareNote(server, other, await cast.listing(other));
  await issueVote();
  expect(await listed()).toMatchObject([
    { title: 'A note', recipient: 'Olive Owner', address: listing.address, status: 'active' },
  ]);
  expect(await listed({ subjectId: second.id })).toEqual([]);
  expect(await listed({ purpose: VOTE.name })).toEqual([]);
});

test.each([
  ['revokes it', () => agent.call(privateLinksApi.revoke, { linkId: link.id })],
  ['is rejected', () => cast.setAgentStatus(agent, 'rejected')],
  ['deletes their account', () => agent.call(accountsApi.deleteAccount)],
  [
    'leaves the listing',
    async () => {
      const { id: agentId } = await cast.agent();
      await server.db
        .updateTable('listings')
        .set({ agentId })
        .where('id', '=', listing.id)
        .execute();
    },
  ],
])('it is turned off when its issuer %s', async (_, act) => {
  await act();
  const { statusCode, body } = await pages.inject(link.url);
  expect(statusCode).toBe(410);
  expect(body).toContain('This link has been turned off.');
});
