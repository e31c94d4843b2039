import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { SIGNATURE_CHANGED, WHY_NOT_ACKNOWLEDGED } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { acceptOffer, joinAsBuyer } from '../closings/closing.test-data';
import { acknowledge, paperwork } from './paperwork.test-data';

const { server, cast } = useTestServer();

const END_OF_DAY = '2037-03-02T04:59:59.999Z';

let house, agent, item, buyer;
async function setUp() {
  server.clock.set(TEST_START);
  [house, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  ({ agent } = house);
  item = await paperwork(house);
}
beforeEach(setUp);

const becomeTheBuyer = async (home = house) =>
  joinAsBuyer(buyer, agent, await acceptOffer(server, home));

/** All that the agent and the seller can read of the closing's paperwork, without what is random. */
async function sellingSideSees() {
  const args = { listingId: house.listing.id, disclosureId: item.disclosureId };
  const reads = [
    complianceApi.checklist,
    complianceApi.item,
    complianceApi.records,
    complianceApi.myCopies,
    closingsApi.mine,
  ];
  const seen = [await extractText((await agent.call(complianceApi.exportRecord, args)).bytes)];
  for (const person of [agent, house.seller]) {
    seen.push(await Promise.all(reads.map((endpoint) => person.call(endpoint, args))));
    const { items } = await person.call(notificationsApi.list);
    seen.push(items.map(({ createdAt, title, body }) => createdAt + title + body).sort());
  }
  return JSON.parse(
    JSON.stringify(seen).replace(/[\da-f]{8}-[\da-f-]{27}|(?<=Buyer #)\w{5}/g, '…'),
  );
}

test.each([
  ['only by code', false],
  ['by name and then by code', true],
])(
  "nothing shows whether the accepted buyer, the agent's own client, is the one who came %s",
  async (_, cameByName) => {
    async function storyWhere(anonymousVisitor) {
      const second = await cast.event(agent, house.listing);
      const views = [];
      await buyer.call(buyersApi.saveProfile, { agentCode: agent.agentCode });
      if (cameByName) await cast.checkIn(buyer, house.event, { anonymous: false });
      for (const happen of [
        () => cast.checkIn(anonymousVisitor, second).then(() => item.deliver('visitors')),
        () => acknowledge(cameByName ? buyer : anonymousVisitor, item),
        () => becomeTheBuyer().then(() => item.deliver('buyer')),
        () => acknowledge(buyer, item),
        () => buyer.call(accountsApi.deleteAccount).then(() => item.deliver('visitors')),
      ]) {
        server.clock.advance(MINUTE);
        await happen();
        views.push(await sellingSideSees());
      }
      return views;
    }
    const whenItWasThem = await storyWhere(buyer);
    await setUp();
    expect(await storyWhere(await cast.buyer())).toEqual(whenItWasThem);
  },
);

test('an anonymous acknowledgement bears the code of its visit and its day, and appears only as that day ends', async () => {
  const named = await cast.buyer({ displayName: 'Nate Named' });
  await cast.checkIn(named, house.event, { anonymous: false });
  const { anonCode } = await cast.checkIn(buyer, house.event);
  await buyer.call(buyersApi.renewAnonCode);
  await item.deliver('visitors');
  const { updatedAt } = await item.act(complianceApi.item);
  for (const person of [buyer, named]) {
    server.clock.advance(MINUTE);
    await acknowledge(person, item);
  }
  const namedAt = server.clock.now();
  server.clock.set(later(END_OF_DAY, -1));
  expect(JSON.stringify(await sellingSideSees())).not.toContain('Buyer #…');

  server.clock.set(END_OF_DAY);
  expect(await item.records()).toMatchObject([
    { person: `Buyer #${anonCode}`, happenedOn: '2037-03-01', happenedAt: null },
    { person: 'Nate Named', happenedAt: namedAt },
    { kind: 'delivered_to_visitors', person: null },
  ]);
  expect(await item.act(complianceApi.item)).toMatchObject({ updatedAt });
  expect(await noticesOf(server, agent, 'disclosure_acknowledged')).toMatchObject([
    { title: 'Nate Named acknowledged a document' },
  ]);
});

test('the accepted buyer acknowledges afresh by name, and both entries outlive their account', async () => {
  await cast.checkIn(buyer, house.event);
  await item.deliver('visitors');
  await acknowledge(buyer, item);
  await becomeTheBuyer();
  await item.deliver('buyer');
  expect(await item.status()).toBe('awaiting');
  await acknowledge(buyer, item);

  server.clock.advance(DAY);
  const records = await item.records();
  await buyer.call(accountsApi.deleteAccount);
  expect(await item.records()).toEqual(records);
  expect(await item.act(complianceApi.item)).toMatchObject({
    status: 'acknowledged',
    acknowledgedBy: ['Bea Buyer', `Buyer #${buyer.anonCode}`],
  });
});

test('once they are the accepted buyer they can only read by code, and never sign by name unawares', async () => {
  await cast.checkIn(buyer, house.event);
  await item.deliver('visitors');
  await becomeTheBuyer();
  await expectRefusal(acknowledge(buyer, item), WHY_NOT_ACKNOWLEDGED.read_only);

  await item.deliver('buyer');
  const byCode = { documentId: item.documentId, signature: `Buyer #${buyer.anonCode}` };
  await expectRefusal(buyer.call(complianceApi.acknowledge, byCode), SIGNATURE_CHANGED);
});

test("at the same agent's other home, a code signs only a day after the name has", async () => {
  await cast.checkIn(buyer, house.event);
  await item.deliver('visitors');
  const purchase = { agent, listing: await cast.listing(agent) };
  const byName = await paperwork(purchase);
  await becomeTheBuyer(purchase);
  await byName.deliver('buyer');
  await expectRefusal(acknowledge(buyer, item), WHY_NOT_ACKNOWLEDGED.read_only);

  await acknowledge(buyer, byName);
  server.clock.advance(DAY - 1);
  await expectRefusal(acknowledge(buyer, item), WHY_NOT_ACKNOWLEDGED.read_only);
  server.clock.advance(1);
  await acknowledge(buyer, item);
  server.clock.advance(DAY);
  expect((await item.records())[0].person).toBe(`Buyer #${buyer.anonCode}`);
});

test("the usual code does not sign in the same sitting as a private showing's one-off code", async () => {
  await cast.checkIn(buyer, house.event);
  await item.deliver('visitors');
  const shown = { agent, listing: await cast.listing(agent) };
  await cast.checkIn(buyer, await cast.event(agent, shown.listing, { type: 'private' }));
  const afterShowing = await paperwork(shown);
  await afterShowing.deliver('visitors');

  await acknowledge(buyer, afterShowing);
  await expectRefusal(acknowledge(buyer, item), WHY_NOT_ACKNOWLEDGED.read_only);
  server.clock.advance(DAY);
  await acknowledge(buyer, item);
  server.clock.advance(DAY);
  expect((await item.records())[0].person).toBe(`Buyer #${buyer.anonCode}`);
});
