import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { later, MINUTE } from '@open-house/contract/core/time';
import { ALREADY_OVER, OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { TIME_BLOCKED } from '@open-house/contract/showing-rules/free-times';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { emptySchedule } from '../events/schedule.test-data';

const { server, cast } = useTestServer();

let agent, buyer, seller, listingId, hoursAhead;
beforeEach(async () => {
  ({ agent, buyer, seller, listingId, hoursAhead } = await emptySchedule(server, cast));
});

const inHours = (...hours) => hours.map((count) => hoursAhead(count).start);
const ask = (slots, by = buyer) => by.call(showingsApi.request, { listingId, slots });
const inbox = async (box) => (await agent.call(showingsApi.inbox, { box })).items;

test("a request reaches the agent's inbox once, however often it is sent", async () => {
  const wish = { listingId, slots: inHours(48, 24), note: ' We have a stroller. ' };
  const [request, again] = await Promise.all(
    [1, 2].map(() => buyer.call(showingsApi.request, wish)),
  );
  expect(again.id).toBe(request.id);
  expect(await inbox()).toMatchObject([
    {
      status: 'requested',
      slots: wish.slots,
      note: 'We have a stroller.',
      buyerName: buyer.displayName,
      buyerContact: { email: buyer.email },
      mayAnswer: true,
    },
  ]);
  expect(await inbox('answered')).toEqual([]);
  expect(await noticesOf(server, agent, 'showing_requested')).toMatchObject([
    { route: `/showing-requests/${request.id}` },
  ]);
});

test('it takes one to three times, ignoring blanks and repeats', async () => {
  const [slot] = inHours(24);
  expect((await ask([slot, '', slot.replace('Z', '+00:00'), null])).slots).toEqual([slot]);
  await ask(inHours(1, 2, 3));
  await expect(ask(inHours(1, 2, 3, 4))).rejects.toMatchObject({
    fields: { slots: 'Pick at most 3 times.' },
  });
  await expect(ask([])).rejects.toMatchObject({ fields: { slots: 'Pick a time.' } });
});

test('each time must lie ahead', async () => {
  await expectRefusal(ask(inHours(24, 0)), ALREADY_OVER);
  await ask([later(server.clock.now(), 1)]);
});

test('a slot may touch a blocked time on either side, but not overlap it', async () => {
  const { id, start, end } = await seller.call(proposalsApi.block, {
    listingId,
    ...hoursAhead(24),
  });
  await ask([later(start, -30 * MINUTE), end]);
  await expectRefusal(ask([later(start, -30 * MINUTE + 1)]), TIME_BLOCKED);
  await expectRefusal(ask([later(end, -1)]), TIME_BLOCKED);
  await seller.call(proposalsApi.unblock, { listingId, blockedTimeId: id });
  await ask([start]);
});

test('the home must be on the market', async () => {
  await agent.call(listingsApi.update, { listingId, status: 'under_offer' });
  await ask(inHours(24));
  await agent.call(listingsApi.update, { listingId, status: 'closed' });
  await expectRefusal(ask(inHours(24)), OFF_THE_MARKET);
  ({ id: listingId } = await cast.listing(agent, { status: 'draft' }));
  await expectRefusal(ask(inHours(24)), NOT_FOUND);
});

test("a buyer's email shows only if they had no agent on asking, and have none now", async () => {
  const { agentCode, email } = await cast.agent({ displayName: 'Robin Rep' });
  await ask(inHours(24));
  await buyer.call(buyersApi.saveProfile, { agentCode });
  server.clock.advance(1);
  await ask(inHours(48));
  const throughRobin = { buyerContact: null, buyerAgent: { name: 'Robin Rep', email } };
  expect(await inbox()).toMatchObject([throughRobin, throughRobin]);
  expect(JSON.stringify(await inbox())).not.toContain(buyer.email);

  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  expect(await inbox()).toMatchObject([
    { buyerContact: { email: buyer.email } },
    { buyerContact: null },
  ]);
});

test("a buyer's agent asks for their client, and their view ends with the link", async () => {
  const robin = await cast.agent();
  const client = await cast.buyer({ agentCode: robin.agentCode });
  const askFor = ({ id }) =>
    robin.call(showingsApi.requestForClient, { listingId, buyerId: id, slots: inHours(24) });
  await expectRefusal(askFor(buyer), NOT_ALLOWED);
  const { id: requestId } = await askFor(client);
  expect(await client.call(showingsApi.get, { requestId })).toMatchObject({
    buyerId: client.id,
    mayAnswer: false,
  });
  for (const person of [client, agent])
    expect(await noticesOf(server, person, 'showing_requested')).toHaveLength(1);

  await client.call(buyersApi.saveProfile, { agentCode: null });
  await expectRefusal(robin.call(showingsApi.get, { requestId }), NOT_ALLOWED);
  await agent.call(showingsApi.decline, { requestId });
  expect(await noticesOf(server, robin, 'showing_answered')).toEqual([]);
});

const PENSACOLA = { city: 'Pensacola', state: 'FL', zip: '32501', lat: 30.42, lng: -87.22 };

test.each([
  ['Boston', {}, ['2038-03-13T19:00Z', '2038-03-14T18:00Z', '2038-11-07T19:00Z']],
  ['Pensacola', PENSACOLA, ['2038-03-13T20:00Z', '2038-03-14T19:00Z', '2038-11-07T20:00Z']],
])("a notice gives %s's own time on both sides of a clock change", async (_, place, slots) => {
  ({ id: listingId } = await cast.listing(agent, place));
  await ask(slots);
  expect(await noticesOf(server, agent, 'showing_requested')).toMatchObject([
    {
      body: '12 Elm Street, Sat, Mar 13, 2038 · 2 PM or Sun, Mar 14, 2038 · 2 PM or Sun, Nov 7, 2038 · 2 PM',
    },
  ]);
});
