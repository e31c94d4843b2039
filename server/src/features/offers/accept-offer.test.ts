import { clientsApi } from '@open-house/contract/clients/endpoints';
import { CLOSING_UNDER_WAY } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { netSheetsApi } from '@open-house/contract/net-sheets/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { OFFER_ACCEPTED, OFFER_CHANGED, OFFER_ENDED } from '@open-house/contract/offers/offer';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { homeForOffers } from './offer.test-data';

const { server, cast } = useTestServer();

let agent, robin, rival, listing, listingId, send, list, statuses, inDays;
beforeEach(async () => {
  ({ agent, robin, rival, listing, listingId, send, list, statuses, inDays } = await homeForOffers(
    server,
    cast,
  ));
});

const accept = (offer, terms) => agent.call(offersApi.accept, { ...offer, version: 1, ...terms });
const dueDays = ({ milestones }) =>
  Object.fromEntries(milestones.map(({ title, due }) => [title, due]));

test("it starts the closing with the price, parties and dates, and none of the seller's costs", async () => {
  const priya = await cast.buyer({ agentCode: robin.agentCode });
  await agent.call(netSheetsApi.saveFigures, { listingId, payoff: '234567' });
  const offer = await send(robin, {
    ...{ buyerId: priya.id, closingOn: '2037-04-15', firstDeposit: '1000' },
    ...{ secondDeposit: '24000', secondDepositDue: '2037-03-13' },
    ...{ inspectionBy: '2037-03-10', mortgageBy: '2037-04-01', homeSaleBy: '2037-04-03' },
  });
  const started = await accept(offer, { price: '512500' });
  expect(await accept(offer)).toEqual(started);

  const closing = await priya.call(closingsApi.get, started);
  expect(Number(closing.price)).toBe(512_500);
  expect(closing).toMatchObject({
    closingOn: '2037-04-15',
    buyerOnOffer: 'Omar Haddad',
    buyersAgent: { id: robin.id },
    listing: { status: 'under_offer' },
  });
  expect(dueDays(closing)).toMatchObject({
    'Deposit 1 of 2': '2037-03-01',
    'Deposit 2 of 2': '2037-03-13',
    'Home inspection': '2037-03-10',
    'Mortgage commitment': '2037-04-01',
    "Sale of the buyer's home": '2037-04-03',
  });
  const sent = await robin.call(offersApi.get, offer);
  expect(sent).toMatchObject({ ...started, status: 'accepted', price: '512500' });
  expect(JSON.stringify([closing, sent])).not.toContain('234567');
  await expectRefusal(robin.call(offersApi.withdraw, offer), OFFER_ACCEPTED);
});

test("the seller's net follows a price that changes during the closing", async () => {
  const closing = await accept(await send(robin));
  await agent.call(closingsApi.saveTerms, { ...closing, price: '490000' });
  expect(await list()).toMatchObject([{ price: '490000', netToSeller: '487765.60' }]);
});

test('losing to another offer reads exactly as being turned down does', async () => {
  await agent.call(offersApi.answer, { ...(await send(robin)), status: 'declined' });
  await send(rival);
  await accept(await send(agent));
  const wordsTo = async (person) =>
    (await takeNotices(server, person, 'offer_news')).map(({ title, body }) => [title, body]);
  const told = [['Your offer was not accepted', '12 Elm Street']];
  expect([await wordsTo(robin), await wordsTo(rival)]).toEqual([told, told]);
  const outcomeFor = async (person) =>
    (await person.call(offersApi.mine, {})).items[0].history.at(-1);
  expect(await outcomeFor(rival)).toEqual(await outcomeFor(robin));
});

test('a seller hears of it once', async () => {
  const offer = await send(robin);
  const seller = await cast.seller(agent, listing);
  await accept(offer);
  expect(await takeNotices(server, seller, 'offer_news')).toEqual([]);
  expect(await takeNotices(server, seller, 'closing_changed')).toHaveLength(1);
});

test('of two acceptances at once, one wins', async () => {
  const offers = [await send(robin), await send(rival)];
  expect(await refusalsAmong(offers.map((offer) => accept(offer)))).toEqual([OFFER_ENDED.code]);
  expect((await statuses()).sort()).toEqual(['accepted', 'declined']);
});

test('terms that changed since the agent read them are not accepted', async () => {
  const offer = await send(robin);
  await robin.call(offersApi.revise, { ...offer, buyerName: 'Omar Haddad', price: '450000' });
  await expectRefusal(accept(offer), OFFER_CHANGED);
});

test('one that was signed in time can be recorded after its expiry', async () => {
  const offer = await send(robin, { expiresAt: inDays(1) });
  server.clock.set(inDays(3));
  await accept(offer, { acceptedOn: '2037-03-02' });
  expect(await statuses()).toEqual(['accepted']);
});

test('after a fall-through the backup needs one call, and its passed dates catch up', async () => {
  const winner = await send(robin);
  const backup = await send(rival, {
    expiresAt: inDays(1),
    inspectionBy: '2037-03-08',
    closingOn: '2037-04-30',
  });
  await agent.call(offersApi.answer, { ...backup, status: 'backup' });
  const first = await accept(winner);
  server.clock.set(inDays(20));
  await expectRefusal(accept(backup), CLOSING_UNDER_WAY);
  await agent.call(closingsApi.fallThrough, { ...first, relist: false });
  expect(await statuses()).toEqual(['fell_through', 'backup']);

  const second = await accept(backup);
  const closing = await rival.call(closingsApi.get, second);
  expect(dueDays(closing)).toMatchObject({
    'Home inspection': '2037-03-28',
    Closing: '2037-04-30',
  });
  await expectRefusal(robin.call(closingsApi.get, second), NOT_ALLOWED);
});

test('in a second round an offer that fell through can win again, and closing ends the rest', async () => {
  const offer = await send(robin);
  const first = await accept(offer);
  await agent.call(closingsApi.fallThrough, { ...first, relist: true });
  await robin.call(offersApi.revise, { ...offer, buyerName: 'Omar Haddad', price: '480000' });
  const second = await accept(offer, { version: 2 });
  expect(second).not.toEqual(first);
  await send(rival);
  await agent.call(closingsApi.finish, second);
  expect(await list()).toMatchObject([{ status: 'accepted', ...second }, { status: 'off_market' }]);
});

test("no account joins the closing through the listing's own agent, or through a former one", async () => {
  const [own, former] = await Promise.all(
    [agent, robin].map(({ agentCode }) => cast.buyer({ agentCode })),
  );
  for (const [sender, { id: buyerId }] of [
    [agent, own],
    [robin, former],
  ]) {
    const offer = await send(sender, { buyerId });
    if (sender === robin) await robin.call(clientsApi.remove, { buyerId });
    const closing = await accept(offer);
    expect((await agent.call(closingsApi.get, closing)).buyers).toEqual([]);
    await agent.call(closingsApi.fallThrough, { ...closing, relist: true });
  }
});
