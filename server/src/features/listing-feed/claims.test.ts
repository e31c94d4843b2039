import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { adminApi } from '@open-house/contract/admin/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import {
  CLAIMED_BY_ANOTHER,
  listingFeedApi,
  NO_FEED_EMAIL,
  NO_SUCH_MEMBER,
} from '@open-house/contract/listing-feed/endpoints';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { PASSWORD } from '../../../../dev/people';
import { property } from '../../../../dev/stand-ins/fake-feed';
import { expectRefusal } from '../../../test/test-server';
import { codeIn } from '../accounts/codes.test-data';
import { noticesOf, openHouseAt, useFeedServer } from './feed.test-data';

const { cast, connect, sync, wait, homes, inSearch, pageOf } = useFeedServer();
const memberId = 'bb100';

let feed, agent;
beforeEach(async () => {
  feed = await connect('reso', 1);
  feed.put('Property', property(2, { ListAgentMlsId: 'BB200' }));
  feed.put('OpenHouse', openHouseAt(1, '08'));
  await sync();
  agent = await cast.agent({ memberId });
});

const grant = async ({ email }, id = memberId) =>
  (await cast.admin()).call(listingFeedApi.grant, { email, memberId: id });

test("an agent claims their homes, and those to come, with a code sent to the feed's email", async () => {
  await expectRefusal(agent.call(listingFeedApi.sendClaimCode), NO_FEED_EMAIL);
  feed.put('Member', { MemberKey: 'M1', MemberMlsId: 'BB100', MemberEmail: 'Lena@wharf.test' });
  await sync();
  expect(await agent.call(listingFeedApi.myClaim)).toMatchObject({
    homes: 1,
    emailHint: 'l•••@wharf.test',
    claimedBy: null,
  });

  const pretender = await cast.agent({ memberId });
  const code = codeIn(await agent.call(listingFeedApi.sendClaimCode));
  await expect(pretender.call(listingFeedApi.claim, { code })).rejects.toMatchObject({
    fields: { code: expect.any(String) },
  });
  expect(await agent.call(listingFeedApi.claim, { code })).toEqual({ homes: 1 });
  await expectRefusal(pretender.call(listingFeedApi.sendClaimCode), CLAIMED_BY_ANOTHER);

  feed.put('Property', property(3, { ListAgentMlsId: null }));
  await sync();
  expect((await homes()).map(({ agentId }) => agentId)).toEqual([agent.id, null, agent.id]);
  expect(await pageOf((await homes())[0])).toMatchObject({
    takesRequests: true,
    events: [{ hostId: agent.id }],
    feedSource: { credit: 'Listed by Lena Lister, Wharf Realty', isClaimed: true },
  });
});

test("an admin's grant needs the agent's own member ID, and mends a wrong one", async () => {
  await expectRefusal(grant(agent, 'BB200'), NO_SUCH_MEMBER);
  const mistaken = await cast.agent({ memberId });
  await grant(mistaken);
  const [home] = await homes();
  const seller = await cast.seller(mistaken, home);
  await grant(agent);
  expect(await noticesOf(mistaken)).toContainEqual(
    expect.objectContaining({ title: 'An admin gave another agent 1 Feed Street' }),
  );
  expect(await noticesOf(seller)).toContainEqual(
    expect.objectContaining({ title: 'Alex Agent is the lead agent now' }),
  );
  expect((await mistaken.call(listingsApi.mine)).items).toEqual([]);
  expect(await pageOf((await homes())[0])).toMatchObject({
    agentId: agent.id,
    events: [{ hostId: agent.id }],
  });
});

test("a claimed home keeps its agent's edits, follows the rest, and ends with the feed", async () => {
  await grant(agent);
  const [home] = await homes();
  await agent.call(listingsApi.update, {
    listingId: home.id,
    description: 'My words.',
    status: 'under_offer',
  });
  feed.put('Property', property(1, { ListPrice: 590_000, InternetEntireListingDisplayYN: false }));
  await sync();
  expect(await pageOf(home, agent)).toMatchObject({
    description: 'My words.',
    status: 'under_offer',
    price: '590000',
    isPublic: false,
    keptOutBy: 'feed',
  });

  feed.put('Property', property(1, { StandardStatus: 'Expired' }));
  await sync();
  expect(await pageOf(home, agent)).toMatchObject({ status: 'withdrawn', events: [] });
});

test('its agent is told when the feed changes an open house, ends a home or gives it to another', async () => {
  feed.put('Property', property(3));
  await grant(agent);
  const newsOf = async (resource, fields) => {
    const before = await noticesOf(agent);
    feed.put(resource, fields);
    await sync();
    const notices = await noticesOf(agent);
    return notices
      .filter(({ id }) => !before.some((old) => old.id === id))
      .map(({ title }) => title);
  };
  expect(await newsOf('OpenHouse', openHouseAt(1, '15'))).toEqual(['Open house has a new time']);
  expect(await newsOf('OpenHouse', openHouseAt(1, '15', { OpenHouseStatus: 'Canceled' }))).toEqual([
    'Open house cancelled',
  ]);
  expect(await newsOf('OpenHouse', openHouseAt(1, '22'))).toEqual(['Open house scheduled']);
  expect(await newsOf('Property', property(3, { StandardStatus: 'Expired' }))).toEqual([
    'The listing service ended 3 Feed Street',
  ]);
  expect(await newsOf('Property', property(1, { ListAgentMlsId: 'BB200' }))).toEqual([
    'The listing service has another agent for 1 Feed Street',
  ]);
});

const setSuspended = async (isSuspended) =>
  (await cast.admin()).call(adminApi.setSuspended, { userId: agent.id, isSuspended });

test.each([
  ['suspended', () => setSuspended(true), () => setSuspended(false)],
  [
    'rejected',
    () => cast.setAgentStatus(agent, 'rejected'),
    () => cast.setAgentStatus(agent, 'verified'),
  ],
])('a home that came while its agent was %s is theirs afterwards', async (_, lockOut, letIn) => {
  await grant(agent);
  await lockOut();
  feed.put('Property', property(3));
  await sync();
  expect((await homes())[2].agentId).toBeNull();
  await letIn();
  await wait(0);
  expect((await homes()).map(({ agentId }) => agentId)).toEqual([agent.id, null, agent.id]);
});

test("a home that the agent had typed in becomes one with the feed's, savers and open house too", async () => {
  const [buyer, [home]] = [await cast.buyer(), await homes()];
  await buyer.call(favoritesApi.add, { listingId: home.id });
  const [{ id: eventId }] = (await pageOf(home)).events;
  const typed = await cast.listing(agent, { address: '1 Feed St', city: 'Salem', zip: '01970' });
  expect(await pageOf(typed, agent)).toMatchObject({ keptOutBy: 'twin' });

  await grant(agent);
  expect((await agent.call(listingsApi.mine)).items).toMatchObject([{ id: typed.id }]);
  expect(await pageOf(typed, agent)).toMatchObject({
    mlsNumber: 'MLS1',
    keptOutBy: null,
    events: [{ id: eventId, hostId: agent.id }],
  });
  expect(JSON.stringify(await buyer.call(favoritesApi.list))).toContain(typed.id);
  expect(await inSearch()).toEqual(['MLS1', 'MLS2']);

  const draft = await cast.listing(agent, {
    address: '7 Feed St',
    city: 'Salem',
    zip: '01970',
    status: 'draft',
  });
  feed.put('Property', property(7));
  await sync();
  expect(await pageOf(draft)).toMatchObject({ mlsNumber: 'MLS7', status: 'active' });
});

test('the homes of an agent who deletes their account are unclaimed again', async () => {
  await grant(agent);
  await agent.call(accountsApi.deleteAccount, { password: PASSWORD });
  await wait(0);
  expect(await pageOf((await homes())[0])).toMatchObject({
    status: 'active',
    feedSource: { isClaimed: false },
    events: [{ hostId: null }],
  });
});

test('an unclaimed home that the feed gives to a claimed member ID goes to that agent', async () => {
  await grant(agent);
  feed.put('Property', property(2));
  await sync();
  expect((await homes()).map(({ agentId }) => agentId)).toEqual([agent.id, agent.id]);
});

test('a home that was handed to an agent who then leaves goes back to its claimant', async () => {
  await grant(agent);
  const [{ id: listingId }] = await homes();
  const next = await cast.coAgent(agent, { id: listingId });
  await agent.call(listingPeopleApi.handOver, { listingId, agentId: next.id });
  await agent.call(listingPeopleApi.leave, { listingId });
  await next.call(accountsApi.deleteAccount, { password: PASSWORD });
  await wait(0);
  expect((await homes())[0]).toMatchObject({ id: listingId, agentId: agent.id, inSearch: true });
});

test('the homes of an agent who is given another role stay in search', async () => {
  await grant(agent);
  await (await cast.admin()).call(adminApi.setRole, { userId: agent.id, role: 'buyer' });
  await wait(0);
  expect(await inSearch()).toEqual(['MLS1', 'MLS2']);
});

test('a number that its agent already holds stops neither a page nor a claim', async () => {
  await cast.listing(agent, { mlsNumber: 'MLS1', status: 'draft' });
  await grant(agent);
  feed.put('Property', property(2, { ListingId: 'MLS1' }));
  feed.put('Property', property(3, { ListingId: 'MLS1' }));
  await sync();
  for (const n of [1, 2, 3])
    feed.put('Property', property(n, { ListingId: 'MLS1', ListPrice: 590_000 }));
  await sync();
  const { items } = await agent.call(listingsApi.mine);
  expect(items.map(({ price }) => price).sort()).toEqual(['500000', '590000', '590000']);
});

test('an open house waits while its host is rejected', async () => {
  await grant(agent);
  await cast.setAgentStatus(agent, 'rejected');
  feed.put('OpenHouse', openHouseAt(2, '15', { ListingKey: 'K1' }));
  await sync();
  const [home] = await homes();
  expect((await pageOf(home)).events).toEqual([]);
  await cast.setAgentStatus(agent, 'verified');
  await wait(0);
  expect((await pageOf(home)).events).toMatchObject([
    { hostId: agent.id, start: '2037-03-15T17:00:00.000Z' },
  ]);
});
