import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { adminApi } from '@open-house/contract/admin/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { spanFrom } from '@open-house/contract/events/span';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import {
  LEAD_MUST_HAND_OVER,
  listingPeopleApi,
  NOT_A_CO_AGENT,
} from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { ALREADY_A_PARTY, TOO_MANY_PARTIES } from '@open-house/contract/parties/parts';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { resetPassword } from '../accounts/codes.test-data';

const { server, cast } = useTestServer();

let agent, coAgent, seller, listing, listingId, event;
beforeEach(async () => {
  ({ agent, seller, listing, event } = await cast.openHouse());
  listingId = listing.id;
  coAgent = await cast.coAgent(agent, listing);
});

const listFor = (person) => person.call(listingPeopleApi.list, { listingId });
const roster = async () =>
  (await listFor(seller)).people.map(({ part, name }) => `${part} ${name}`);
const newsFor = async (person) =>
  (await noticesOf(server, person, 'listing_people_changed')).map(({ title }) => title);
const inviteCoAgent = (by = agent) => by.call(listingPeopleApi.inviteCoAgent, { listingId });
const join = (person, { code }) => person.call(listingPeopleApi.joinAsCoAgent, { code });
const remove = ({ id }, by = agent) => by.call(listingPeopleApi.remove, { listingId, userId: id });
const handOver = ({ id }) => agent.call(listingPeopleApi.handOver, { listingId, agentId: id });
const eventNow = () => seller.call(eventsApi.get, { eventId: event.id });
const setRole = async ({ id }, role) =>
  (await cast.admin()).call(adminApi.setRole, { userId: id, role });

test('a co-agent shares the work, and sellers and buyers can call them', async () => {
  await coAgent.call(listingsApi.update, { listingId, price: '480000' });
  expect(await cast.stranger.call(listingDetailsApi.get, { listingId })).toMatchObject({
    price: '480000',
    agentId: agent.id,
    coAgents: [{ name: 'Cam Coagent' }],
  });
  expect((await seller.call(listingPeopleApi.sellersAgents)).items).toMatchObject([
    { name: 'Alex Agent', phone: '+16175550142' },
    { name: 'Cam Coagent' },
  ]);
  expect(await newsFor(seller)).toEqual(['Cam Coagent joined as a co-agent']);
});

test('there is room for three co-agents, and a refused code stays good', async () => {
  await cast.coAgent(agent, listing);
  await cast.coAgent(coAgent, listing);
  const [fourth, invitation] = [await cast.agent(), await inviteCoAgent()];
  await expectRefusal(join(agent, invitation), ALREADY_A_PARTY);
  await expectRefusal(join(fourth, invitation), TOO_MANY_PARTIES);
  await remove(coAgent);
  expect(await join(fourth, invitation)).toMatchObject({ listing: { id: listingId } });
});

test('open invitations show to the agents alone, and one can be cancelled without the others', async () => {
  const forSeller = await agent.call(listingsApi.inviteSeller, { listingId });
  const forAgent = await inviteCoAgent();
  const { invitations } = await listFor(coAgent);
  expect(invitations).toMatchObject([{ part: 'seller' }, { part: 'co_agent' }]);
  expect((await listFor(seller)).invitations).toEqual([]);

  await agent.call(listingPeopleApi.cancelInvitation, {
    listingId,
    invitationId: invitations[1].id,
  });
  const outsider = await cast.agent();
  for (const invitation of [forAgent, forSeller])
    await expectRefusal(join(outsider, invitation), UNKNOWN_INVITATION);
  await (await cast.buyer()).call(listingsApi.acceptInvite, { code: forSeller.code });
  expect((await listFor(agent)).invitations).toEqual([]);
});

test('a removed co-agent loses their console and their codes, and can be invited again', async () => {
  await agent.call(eventsApi.pickHost, { eventId: event.id, hostId: coAgent.id });
  const kept = await inviteCoAgent(coAgent);
  await remove(coAgent);
  await remove(coAgent);

  expect(await newsFor(coAgent)).toEqual(['You are no longer a co-agent']);
  expect(await eventNow()).toMatchObject({ status: 'live', hostId: agent.id });
  await expectRefusal(coAgent.call(visitsApi.attendees, { eventId: event.id }), NOT_ALLOWED);
  await expectRefusal(join(coAgent, kept), UNKNOWN_INVITATION);
  expect((await listFor(agent)).invitations).toEqual([]);

  await join(coAgent, await inviteCoAgent());
  expect(await roster()).toContain('co_agent Cam Coagent');
});

test('when one owner leaves, their proposal goes, and the other keeps the home and its reports', async () => {
  const { id: reportId } = await agent.call(reportsApi.send, { listingId });
  await seller.call(proposalsApi.propose, {
    listingId,
    ...spanFrom(later(server.clock.now(), DAY), HOUR),
  });
  server.clock.advance(MINUTE);
  const partner = await cast.seller(agent, listing, 'Pat Partner');
  server.clock.advance(MINUTE);
  await seller.call(listingPeopleApi.leave, { listingId });

  await expectRefusal(seller.call(reportsApi.get, { reportId }), NOT_ALLOWED);
  expect((await seller.call(listingPeopleApi.sellersAgents)).items).toEqual([]);
  expect((await agent.call(proposalsApi.inbox)).items).toEqual([]);
  expect(await newsFor(partner)).toEqual(['Sam Seller is no longer linked as a seller']);
  expect((await partner.call(reportsApi.received)).items).toMatchObject([{ id: reportId }]);
  expect(await agent.call(listingDetailsApi.get, { listingId })).toMatchObject({
    sellerId: partner.id,
  });
});

test('a seller sees anonymous visits no further back than the agent who invited them', async () => {
  const early = await cast.checkIn(await cast.buyer(), event);
  server.clock.advance(MINUTE);
  const latecomer = await cast.coAgent(agent, listing);
  const recent = await cast.checkIn(await cast.buyer(), event);
  server.clock.advance(MINUTE);
  const [alias, partner] = [
    await cast.seller(latecomer, listing),
    await cast.seller(agent, listing),
  ];
  const { id: reportId } = await latecomer.call(reportsApi.send, { listingId });
  async function expectCodes(reader, visits) {
    for (const [endpoint, args] of [
      [visitsApi.visitors, { listingId }],
      [visitsApi.attendees, { eventId: event.id }],
      [reportsApi.visitors, { reportId }],
    ]) {
      const { items } = await reader.call(endpoint, args);
      expect(items).toMatchObject(visits.map(({ anonCode }) => ({ anonCode })));
    }
  }
  await expectCodes(alias, [recent]);
  await expectCodes(partner, [recent, early]);
  expect(await alias.call(reportsApi.get, { reportId })).toMatchObject({
    summary: { visits: 2 },
    onlyInTotals: 1,
  });

  await remove(alias);
  const { code } = await agent.call(listingsApi.inviteSeller, { listingId });
  await alias.call(listingsApi.acceptInvite, { code });
  await expectCodes(alias, [recent, early]);
});

test("a reset through an unproved email ends the account's invitations, and nobody's part", async () => {
  const [invitation, before] = [await inviteCoAgent(), await roster()];
  await resetPassword(server, agent);
  seller = await resetPassword(server, seller);
  await expectRefusal(join(await cast.agent(), invitation), UNKNOWN_INVITATION);
  expect(await roster()).toEqual(before);
});

test('the lead hands over to a verified co-agent, stays on as one, and only then can leave', async () => {
  const leave = () => agent.call(listingPeopleApi.leave, { listingId });
  await expectRefusal(leave(), LEAD_MUST_HAND_OVER);
  const unverified = await cast.coAgent(agent, listing);
  await cast.setAgentStatus(unverified, 'pending');
  for (const other of [seller, unverified, await cast.agent()])
    await expectRefusal(handOver(other), NOT_A_CO_AGENT);
  await remove(unverified);

  await handOver(coAgent);
  expect(await roster()).toEqual(['lead Cam Coagent', 'seller Sam Seller', 'co_agent Alex Agent']);
  expect(await newsFor(coAgent)).toContain('You are the lead agent now');
  expect(await eventNow()).toMatchObject({ hostId: agent.id });
  await expectRefusal(remove(seller), NOT_ALLOWED);
  await leave();
  expect(await eventNow()).toMatchObject({ hostId: coAgent.id });
});

test('of two hand-overs at once, one is refused', async () => {
  const other = await cast.coAgent(agent, listing);
  expect(await refusalsAmong([handOver(coAgent), handOver(other)])).toEqual([NOT_ALLOWED.code]);
});

describe.each([
  ['deletes their account', (person) => person.call(accountsApi.deleteAccount)],
  ['is made a buyer', (person) => setRole(person, 'buyer')],
  ['is rejected', (person) => cast.setAgentStatus(person, 'rejected')],
])('when an agent %s', (_, retire) => {
  test('their longest-serving co-agent takes over, and nothing is cancelled', async () => {
    await cast.coAgent(agent, listing, 'Nell Newer');
    await retire(agent);
    expect(await roster()).toEqual([
      'lead Cam Coagent',
      'seller Sam Seller',
      'co_agent Nell Newer',
    ]);
    expect(await eventNow()).toMatchObject({ status: 'live', hostId: coAgent.id });
    expect(await seller.call(listingDetailsApi.get, { listingId })).toMatchObject({
      status: 'active',
      takesRequests: true,
    });
    expect(await newsFor(seller)).toContain('Cam Coagent is the lead agent now');
  });

  test("a team's listing goes to the team's lead instead", async () => {
    const team = await cast.team();
    const { id } = await cast.listing(team.agent);
    await cast.coAgent(team.agent, { id });
    await retire(team.agent);
    expect(await seller.call(listingDetailsApi.get, { listingId: id })).toMatchObject({
      agentId: team.teamLead.id,
      coAgents: [{ name: 'Cam Coagent' }],
    });
  });

  test('they stop being a co-agent', async () => {
    await agent.call(eventsApi.pickHost, { eventId: event.id, hostId: coAgent.id });
    await retire(coAgent);
    expect(await roster()).toEqual(['lead Alex Agent', 'seller Sam Seller']);
    expect(await eventNow()).toMatchObject({ hostId: agent.id });
  });
});

test('a seller who is made an agent is unlinked, and their agents hear of it', async () => {
  await setRole(seller, 'agent');
  expect((await listFor(agent)).people).toMatchObject([{ part: 'lead' }, { part: 'co_agent' }]);
  expect(await newsFor(agent)).toContain('Sam Seller is no longer linked as a seller');
});
