import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { acceptOffer } from '../closings/closing.test-data';

const { server, cast } = useTestServer();

const hour = (count) => later(TEST_START, count * HOUR);
const entriesOf = async (person, question = {}) =>
  (await person.call(calendarApi.entries, question)).entries;
const subscribe = async (person, whose) =>
  (await person.call(calendarApi.replaceAddress, { whose })).url;
const open = (url) => server.app.inject(new URL(url).pathname);
const feedOf = async (person, whose) =>
  (await open(await subscribe(person, whose))).body.replaceAll('\r\n ', '');

let agent, teamAgent, assistant, seller, listing, event, buyersAgent, buyer;
beforeEach(async () => {
  ({ agent, teamAgent, assistant } = await cast.team());
  listing = await cast.listing(agent);
  seller = await cast.seller(agent, listing);
  event = await cast.event(agent, listing, { start: hour(1) });
  buyersAgent = await cast.agent({ displayName: 'Robin Rep' });
  buyer = await cast.buyer({ agentCode: buyersAgent.agentCode });
});

async function book(asker, lister, { id: listingId }, slot) {
  const { id: requestId } = await asker.call(showingsApi.request, { listingId, slots: [slot] });
  return lister.call(showingsApi.confirm, { requestId, slot });
}

test('each side sees its open houses and showings, and only the buying side names the buyer', async () => {
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  await book(buyer, agent, listing, hour(24));
  await buyer.call(showingsApi.request, { listingId: listing.id, slots: [hour(48)] });
  const requested = { title: 'Showing requested', isTentative: true };
  const sold = [
    { title: 'Open house', address: '12 Elm Street', day: '2037-03-01' },
    { title: 'Showing', detail: 'With Robin Rep', time: { start: hour(24) } },
  ];
  expect(await entriesOf(agent)).toMatchObject(sold);
  expect(await entriesOf(seller)).toMatchObject(sold);
  expect(await entriesOf(buyer)).toMatchObject([...sold, requested]);
  expect(await entriesOf(buyersAgent)).toMatchObject([{ detail: 'With Bea Buyer' }, requested]);
  expect(await entriesOf(agent, { from: '2037-03-02', days: 1 })).toHaveLength(1);

  await agent.call(eventsApi.cancel, { eventId: event.id });
  expect(await entriesOf(seller)).toHaveLength(1);
});

test("a closing's steps are deadlines until they are done", async () => {
  const closingId = await acceptOffer(server, { agent, listing });
  await agent.call(closingsApi.addStep, { closingId, title: 'Survey', due: '2037-03-03' });
  const surveyOf = async (person, whose) =>
    (await entriesOf(person, { whose })).find(({ title }) => title === 'Survey');
  const survey = await surveyOf(seller);
  expect(survey).toMatchObject({ kind: 'deadline', day: '2037-03-03', time: null });
  expect(await surveyOf(assistant, 'team')).toEqual(survey);
  expect(await surveyOf(teamAgent, 'team')).toBeUndefined();
  await agent.call(closingsApi.tickStep, { closingId, milestoneId: survey.id, done: true });
  expect(await surveyOf(seller)).toBeUndefined();
});

test('someone who is booked in two places is warned, and back to back is no clash', async () => {
  const other = await cast.listing(agent, { address: '9 Oak Lane' });
  await book(buyer, agent, other, hour(1));
  await cast.event(agent, other, { start: hour(3) });
  expect((await entriesOf(agent)).map(({ clash }) => clash)).toEqual([null, null, null]);

  await book(await cast.buyer(), agent, other, hour(2));
  const clashesFor = async (person, whose) =>
    (await entriesOf(person, { whose })).flatMap(({ clash }) => clash ?? []);
  expect(await clashesFor(agent)).toEqual([
    'You are also booked at 9 Oak Lane.',
    'You are also booked at 12 Elm Street.',
  ]);
  expect(await clashesFor(assistant, 'team')).toContain('Alex Agent is also booked at 9 Oak Lane.');
  expect(await clashesFor(seller)).toEqual([]);
});

test("an agent who stays away from a client's showing still sees it, and is free then", async () => {
  const { id: requestId } = await book(buyer, agent, listing, hour(24));
  await cast.event(buyersAgent, await cast.listing(buyersAgent), { start: hour(24) });
  expect(await entriesOf(buyersAgent)).toMatchObject(Array(2).fill({ clash: expect.any(String) }));
  await buyersAgent.call(showingsApi.setAgentAttends, { requestId, agentAttends: false });
  expect(await entriesOf(buyersAgent)).toMatchObject(Array(2).fill({ clash: null }));
});

test("a team's calendar shows nothing that a member's client does, not even as a clash", async () => {
  const before = await entriesOf(assistant, { whose: 'team' });
  const client = await cast.buyer({ agentCode: agent.agentCode });
  await book(client, buyersAgent, await cast.listing(buyersAgent), hour(1));
  expect(await entriesOf(agent)).toMatchObject(Array(2).fill({ clash: expect.any(String) }));
  expect(await entriesOf(assistant, { whose: 'team' })).toEqual(before);
  expect(await entriesOf(agent, { whose: 'team' })).toMatchObject([{ clash: null }]);
  await expectRefusal(entriesOf(buyersAgent, { whose: 'team' }), NOT_ALLOWED);
});

test('a subscription holds no entry code, no QR token and, for the selling side, no buyer', async () => {
  await agent.call(showingRulesApi.save, { listingId: listing.id, entryCode: 'LOCK-7391' });
  await book(buyer, agent, listing, hour(0.5));
  for (const [person, whose] of [[agent], [seller], [assistant, 'team'], [buyersAgent], [buyer]]) {
    const feed = await feedOf(person, whose);
    expect(feed).toContain('SUMMARY:Showing: 12 Elm Street');
    expect(feed).toContain('DTSTART:20370301T183000Z');
    for (const secret of ['LOCK-7391', event.qrToken, event.checkInCode, buyer.id])
      expect(feed).not.toContain(secret);
    expect(feed.includes('Bea Buyer')).toBe(person === buyersAgent);
  }
});

test('an address stops when it is replaced or turned off, or its owner is locked out', async () => {
  const statusOf = async (url) => (await open(url)).statusCode;
  const [first, second] = [await subscribe(seller), await subscribe(seller)];
  expect(await seller.call(calendarApi.address, {})).toEqual({ url: second });
  expect([await statusOf(first), await statusOf(second)]).toEqual([410, 200]);
  await seller.call(calendarApi.endAddress, {});
  expect(await statusOf(second)).toBe(410);

  const [own, teams] = [await subscribe(teamAgent), await subscribe(teamAgent, 'team')];
  await teamAgent.call(teamsApi.leave);
  expect([await statusOf(own), await statusOf(teams)]).toEqual([200, 410]);
  await cast.setAgentStatus(teamAgent, 'rejected');
  expect(await statusOf(own)).toBe(410);
});
