import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { adminApi } from '@open-house/contract/admin/endpoints';
import { INVALID } from '@open-house/contract/core/errors';
import { HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import { spanFrom } from '@open-house/contract/events/span';
import { NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import {
  MAX_OPEN_PROPOSALS,
  OVERLAPS_OPEN_HOUSE,
  PROPOSAL_ANSWERED,
  proposalsApi,
  TOO_MANY_PROPOSALS,
} from '@open-house/contract/proposals/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { emptySchedule } from '../events/schedule.test-data';

const { server, cast } = useTestServer();

let agent, buyer, seller, listing, listingId, hoursAhead;
beforeEach(async () => {
  ({ agent, buyer, seller, listing, listingId, hoursAhead } = await emptySchedule(server, cast));
});

const propose = async (span = hoursAhead(24)) =>
  (await seller.call(proposalsApi.propose, { listingId, ...span })).id;
const accept = (proposalId) => agent.call(proposalsApi.accept, { proposalId });
const block = (span) => seller.call(proposalsApi.block, { listingId, ...span });
const itemsOf = async (person, endpoint) => (await person.call(endpoint, { listingId })).items;

test('accepting a proposal creates one open house, even when it is done twice at once', async () => {
  const proposalId = await propose();
  expect(await propose()).toBe(proposalId);
  expect(await noticesOf(server, agent, 'proposal_received')).toHaveLength(1);
  expect(await itemsOf(agent, proposalsApi.inbox)).toMatchObject([{ sellerName: 'Sam Seller' }]);

  expect(await refusalsAmong([accept(proposalId), accept(proposalId)])).toEqual([
    PROPOSAL_ANSWERED.code,
  ]);
  const events = await itemsOf(seller, eventsApi.ofListing);
  expect(events).toMatchObject([{ type: 'open_house', ...hoursAhead(24) }]);
  expect(await noticesOf(server, seller, 'proposal_answered')).toMatchObject([
    { data: { eventId: events[0].id } },
  ]);
  expect(await itemsOf(agent, proposalsApi.inbox)).toEqual([]);
  await expectRefusal(seller.call(proposalsApi.withdraw, { proposalId }), PROPOSAL_ANSWERED);
});

test('declining needs a reason, which the seller reads', async () => {
  const proposalId = await propose();
  await expectRefusal(agent.call(proposalsApi.decline, { proposalId, reason: ' ' }), INVALID);
  await agent.call(proposalsApi.decline, {
    proposalId,
    reason: 'The marathon closes your street.',
  });
  expect(await itemsOf(seller, proposalsApi.ofListing)).toMatchObject([
    { status: 'declined', declineReason: 'The marathon closes your street.' },
  ]);
  expect((await noticesOf(server, seller, 'proposal_answered'))[0].body).toContain('marathon');
  await expectRefusal(accept(proposalId), PROPOSAL_ANSWERED);
  expect(await itemsOf(seller, eventsApi.ofListing)).toEqual([]);
});

test('a proposal must start ahead, and can be accepted until it would be over', async () => {
  await expectRefusal(propose(hoursAhead(0)), ALREADY_OVER);
  const span = spanFrom(later(server.clock.now(), 1), HOUR);
  const proposalId = await propose(span);
  server.clock.set(span.end);
  await expectRefusal(accept(proposalId), ALREADY_OVER);
  server.clock.advance(-1);
  expect(await accept(proposalId)).toMatchObject({ status: 'accepted' });
});

test('only so many proposals may wait, and withdrawing one makes room', async () => {
  const spans = Array.from({ length: MAX_OPEN_PROPOSALS }, (_, step) => hoursAhead(100 + step));
  const [proposalId] = await Promise.all(spans.map((span) => propose(span)));
  await expectRefusal(propose(), TOO_MANY_PROPOSALS);
  await seller.call(proposalsApi.withdraw, { proposalId });
  await propose();
});

test('buyers see a blocked time once, until it is over', async () => {
  await expectRefusal(block(hoursAhead(-1)), ALREADY_OVER);
  const [{ id }] = await Promise.all([block(hoursAhead(1)), block(hoursAhead(1))]);
  server.clock.advance(2 * HOUR - 1);
  expect(await itemsOf(buyer, proposalsApi.blockedTimes)).toEqual([{ id, ...hoursAhead(1) }]);
  server.clock.advance(1);
  expect(await itemsOf(buyer, proposalsApi.blockedTimes)).toEqual([]);
});

test("one home's side cannot free another home's blocked time", async () => {
  const { id: blockedTimeId } = await block(hoursAhead(1));
  const other = await emptySchedule(server, cast);
  await other.seller.call(proposalsApi.unblock, { listingId: other.listingId, blockedTimeId });
  expect(await itemsOf(buyer, proposalsApi.blockedTimes)).toHaveLength(1);
});

test('blocking a time that has an event keeps the event and tells the agent', async () => {
  const event = await cast.event(agent, listing, hoursAhead(24));
  expect(await block(hoursAhead(25))).toMatchObject({ coversEvent: false });
  expect(await block(hoursAhead(24))).toMatchObject({ coversEvent: true });
  expect(await noticesOf(server, agent, 'proposal_received')).toMatchObject([
    { route: `/events/${event.id}/edit` },
  ]);
  expect(await itemsOf(seller, eventsApi.ofListing)).toHaveLength(1);
});

test('an accepted proposal follows its open house through a move and a cancellation', async () => {
  const { eventId } = await accept(await propose());
  await agent.call(eventsApi.update, { eventId, ...hoursAhead(30) });
  expect(await itemsOf(seller, proposalsApi.ofListing)).toMatchObject([
    { status: 'accepted', ...hoursAhead(30), proposedTimes: hoursAhead(24) },
  ]);
  await agent.call(eventsApi.cancel, { eventId });
  expect(await itemsOf(seller, proposalsApi.ofListing)).toMatchObject([{ status: 'cancelled' }]);
});

test('accepting a time that is already published makes no second open house', async () => {
  const { id } = await cast.event(agent, listing, hoursAhead(24));
  expect(await accept(await propose())).toMatchObject({ eventId: id });
  expect(await accept(await propose())).toMatchObject({ eventId: id });
  await expectRefusal(accept(await propose(hoursAhead(24.5))), OVERLAPS_OPEN_HOUSE);
  expect(await itemsOf(seller, eventsApi.ofListing)).toHaveLength(1);
});

test.each([
  ['deleted their account', () => agent.call(accountsApi.deleteAccount)],
  [
    'is a buyer now',
    async () => (await cast.admin()).call(adminApi.setRole, { userId: agent.id, role: 'buyer' }),
  ],
])('a draft whose agent %s takes no proposal', async (_, retire) => {
  const draft = await cast.listing(agent, { address: '9 Oak Lane', status: 'draft' });
  const owner = await cast.seller(agent, draft);
  await retire();
  await expectRefusal(
    owner.call(proposalsApi.propose, { listingId: draft.id, ...hoursAhead(24) }),
    NO_AGENT_TO_ANSWER,
  );
});
