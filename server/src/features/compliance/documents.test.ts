import { createHash } from 'node:crypto';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import {
  DOCUMENT_MUST_STAY,
  MAX_VERSIONS,
  NO_ACCEPTED_BUYER,
  NO_DOCUMENT,
  NO_VISITORS,
  TOO_MANY_VERSIONS,
  WHY_NOT_ACKNOWLEDGED,
} from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { isReadyForBuyer } from '@open-house/contract/compliance/item';
import { RECORD_MUST_STAY } from '@open-house/contract/compliance/record';
import { NOT_YET } from '@open-house/contract/core/days';
import { NOT_ALLOWED, NOT_FOUND, TOO_LARGE } from '@open-house/contract/core/errors';
import { NOT_A_PDF } from '@open-house/contract/core/file-errors';
import { DAY, dayOf, MINUTE } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { acceptOffer, joinAsBuyer } from '../closings/closing.test-data';
import { acknowledge, paperwork, pdfOf } from './paperwork.test-data';

const { server, cast } = useTestServer();

const ON_PAPER = { person: 'Pat Paper', happenedOn: '2037-02-27' };

let house, agent, item, buyer;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [house, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
  ({ agent } = house);
  item = await paperwork(house);
});

const open = (person, { documentId } = item) => person.call(complianceApi.download, { documentId });

async function sellTo(person) {
  const closingId = await acceptOffer(server, house);
  await joinAsBuyer(person, agent, closingId);
  await item.deliver('buyer');
  return closingId;
}

test('a PDF of up to 20 MB is kept byte for byte, under its hash and a tidy name', async () => {
  const content = Buffer.alloc(20 * 1024 * 1024 - pdfOf('').size, 'x');
  await expectRefusal(item.attach(Buffer.concat([content, Buffer.from('x')])), TOO_LARGE);
  await expectRefusal(
    item.act(complianceApi.attach, { file: new File(['<html>'], 'page.pdf') }),
    NOT_A_PDF,
  );

  const { id, version, sha256 } = await item.attach(content, `Señor ${'a'.repeat(300)}.exe`);
  const { name, bytes } = await open(house.seller, { documentId: id });
  expect([version, name]).toEqual([2, `Señor ${'a'.repeat(94)}.pdf`]);
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  expect(bytes).toHaveLength(20 * 1024 * 1024);
});

test('the same file again is no new version, and an item holds twenty', async () => {
  expect(await item.attach('first', 'renamed.pdf')).toMatchObject({ id: item.documentId });
  await Promise.all(
    Array.from({ length: MAX_VERSIONS - 1 }, (_, index) => item.attach(`draft ${index}`)),
  );
  await expectRefusal(item.attach('one more'), TOO_MANY_VERSIONS);
});

test('a delivery needs a PDF and someone to receive it', async () => {
  await acceptOffer(server, house);
  await expectRefusal(item.deliver('visitors'), NO_VISITORS);
  await expectRefusal(item.deliver('buyer'), NO_ACCEPTED_BUYER);
  const { id } = await agent.call(complianceApi.addItem, {
    listingId: house.listing.id,
    title: 'Survey',
    stage: 'at_offer',
  });
  await expectRefusal(
    agent.call(complianceApi.deliver, { disclosureId: id, to: 'visitors' }),
    NO_DOCUMENT,
  );
});

test('only those whom a version reached can open it, and their agent while linked', async () => {
  const [buyersAgent, latecomer] = await Promise.all([cast.agent(), cast.buyer()]);
  await buyer.call(buyersApi.saveProfile, { agentCode: buyersAgent.agentCode });
  await cast.checkIn(buyer, house.event);
  for (const person of [buyer, buyersAgent]) await expectRefusal(open(person), NOT_ALLOWED);

  await item.deliver('visitors');
  await cast.checkIn(latecomer, house.event, { anonymous: false });
  await cast.checkIn(buyer, await cast.event(agent, house.listing));
  await expectRefusal(open(latecomer), NOT_ALLOWED);
  await item.deliver('visitors');
  await item.deliver('visitors');
  for (const person of [buyer, buyersAgent, latecomer])
    expect((await open(person)).name).toBe('form.pdf');
  for (const person of [buyer, latecomer])
    expect(await noticesOf(server, person, 'disclosure_delivered')).toMatchObject([
      { route: `/disclosures/documents/${item.documentId}` },
    ]);

  await expectRefusal(open(buyer, { documentId: (await item.attach('second')).id }), NOT_ALLOWED);
  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  await expectRefusal(open(buyersAgent), NOT_ALLOWED);
});

test('an acknowledgement keeps who, when and which version, once', async () => {
  await sellTo(buyer);
  expect(await item.status()).toBe('awaiting');
  server.clock.advance(MINUTE);
  await Promise.all([acknowledge(buyer, item), acknowledge(buyer, item)]);
  await item.deliver('buyer');

  const { documents, ...summary } = await item.act(complianceApi.item);
  expect(summary).toMatchObject({
    status: 'acknowledged',
    delivered: true,
    acknowledgedBy: ['Bea Buyer'],
  });
  expect(await item.records()).toMatchObject([
    {
      kind: 'acknowledged_by_buyer',
      person: 'Bea Buyer',
      happenedAt: server.clock.now(),
      sha256: documents[0].sha256,
    },
    { kind: 'delivered_to_buyer', person: 'Bea Buyer' },
  ]);
  expect(await noticesOf(server, agent, 'disclosure_acknowledged')).toHaveLength(1);
});

test('a new version needs a new acknowledgement, and the old one can no longer be given', async () => {
  const visitor = await cast.buyer();
  await cast.checkIn(visitor, house.event);
  await item.deliver('visitors');
  await sellTo(buyer);
  await acknowledge(buyer, item);

  const second = { documentId: (await item.attach('second')).id };
  expect(await item.act(complianceApi.item)).toMatchObject({
    status: 'not_delivered',
    acknowledgedBy: [],
  });
  expect((await item.records()).map(({ lapse }) => lapse)).toEqual(Array(3).fill('new_version'));
  await expectRefusal(acknowledge(visitor, item), WHY_NOT_ACKNOWLEDGED.replaced);
  await item.deliver('buyer');
  await acknowledge(buyer, second);
  expect(await item.status()).toBe('acknowledged');
});

test("a visitor's acknowledgement settles nothing, even by name: the accepted buyer's does", async () => {
  await cast.checkIn(buyer, house.event, { anonymous: false });
  await item.deliver('visitors');
  await acknowledge(buyer, item);
  expect(await item.status()).toBe('with_visitors');
  await sellTo(buyer);
  expect(await item.status()).toBe('awaiting');
  await acknowledge(buyer, item);
  expect(await item.status()).toBe('acknowledged');
});

test('an item is acknowledged only once every buyer has, in the app or on paper', async () => {
  const closingId = await sellTo(buyer);
  await acknowledge(buyer, item);
  const partner = await cast.buyer({ displayName: 'Pat Partner' });
  await joinAsBuyer(partner, agent, closingId);
  expect(await item.act(complianceApi.item)).toMatchObject({
    status: 'awaiting',
    hasReachedBuyer: false,
  });
  await item.deliver('buyer');
  expect(await buyer.call(complianceApi.myCopy, { documentId: item.documentId })).toMatchObject({
    status: 'acknowledged',
  });
  await acknowledge(partner, item);
  expect(await item.status()).toBe('acknowledged');

  await agent.call(closingsApi.removeBuyer, { closingId, buyerId: partner.id });
  expect(await item.act(complianceApi.item)).toMatchObject({
    status: 'acknowledged',
    acknowledgedBy: [buyer.displayName],
  });

  await joinAsBuyer(partner, agent, closingId);
  for (const [person, status] of [
    [buyer.displayName, 'awaiting'],
    ['pat partner', 'acknowledged'],
  ]) {
    await item.act(complianceApi.recordPaper, { kind: 'signed_on_paper', ...ON_PAPER, person });
    expect(await item.status()).toBe(status);
  }
});

test('what one buyer signed stays in the record, and does not count for the next', async () => {
  const closingId = await sellTo(buyer);
  await acknowledge(buyer, item);
  await agent.call(closingsApi.removeBuyer, { closingId });
  expect(await item.status()).toBe('not_delivered');

  await item.act(complianceApi.recordPaper, { kind: 'signed_on_paper', ...ON_PAPER });
  await agent.call(closingsApi.fallThrough, { closingId, relist: true });
  expect(await item.status()).toBe('not_delivered');
  expect((await item.records()).map(({ lapse }) => lapse)).toEqual(Array(3).fill('buyer_left'));
});

test('a home that closed and is sold again counts only what was signed since', async () => {
  const closingId = await sellTo(buyer);
  await acknowledge(buyer, item);
  await item.act(complianceApi.recordPaper, { kind: 'signed_on_paper', ...ON_PAPER });
  await agent.call(closingsApi.finish, { closingId });

  server.clock.advance(DAY);
  await agent.call(listingsApi.update, { listingId: house.listing.id, status: 'active' });
  await item.act(complianceApi.recordPaper, {
    kind: 'delivered_on_paper',
    person: 'Nia Next',
    happenedOn: dayOf(server.clock.now(), house.listing.timeZone),
  });
  const next = await cast.buyer({ displayName: 'Nia Next' });
  await joinAsBuyer(next, agent, await acceptOffer(server, house));
  expect(await item.act(complianceApi.item)).toMatchObject({
    status: 'awaiting',
    acknowledgedBy: [],
    hasReachedBuyer: false,
  });
});

test("a buyer's documents can be narrowed to one home", async () => {
  await sellTo(buyer);
  const countAt = async ({ id: listingId }) =>
    (await buyer.call(complianceApi.myCopies, { listingId })).items.length;
  expect([await countAt(house.listing), await countAt(await cast.listing(agent))]).toEqual([1, 0]);
});

test('paper is recorded and can be taken back; what happened in the app cannot', async () => {
  await expectRefusal(
    item.act(complianceApi.recordPaper, { kind: 'posted', happenedOn: '2037-03-02' }),
    NOT_YET,
  );
  for (const [kind, status] of Object.entries({
    delivered_on_paper: 'awaiting',
    declined: 'declined',
    signed_on_paper: 'acknowledged',
  })) {
    await item.act(complianceApi.recordPaper, { kind, ...ON_PAPER });
    expect(await item.status()).toBe(status);
  }
  for (const { id } of await item.records())
    await item.act(complianceApi.removeRecord, { recordId: id });

  await sellTo(buyer);
  const records = await item.records();
  await expectRefusal(
    item.act(complianceApi.removeRecord, { recordId: records[0].id }),
    RECORD_MUST_STAY,
  );
  expect(await item.records()).toEqual([records[0]]);
});

test('attaching the scan of what was signed on paper undoes nothing', async () => {
  const { id: disclosureId } = await agent.call(complianceApi.addItem, {
    listingId: house.listing.id,
    title: 'Survey',
    stage: 'at_offer',
  });
  await agent.call(complianceApi.recordPaper, {
    disclosureId,
    kind: 'signed_on_paper',
    ...ON_PAPER,
  });
  await agent.call(complianceApi.attach, { disclosureId, file: pdfOf('scan') });
  expect(await agent.call(complianceApi.item, { disclosureId })).toMatchObject({
    status: 'acknowledged',
    version: 1,
  });
});

const signOnPaper = (entry) =>
  item.act(complianceApi.recordPaper, { kind: 'signed_on_paper', ...ON_PAPER, ...entry });

test("a visitor's paper counts only once that visitor is the accepted buyer", async () => {
  await signOnPaper({ person: 'NGUYEN, Linh T.' });
  await signOnPaper({ kind: 'declined' });
  const closingId = await acceptOffer(server, house);
  expect(await item.status()).toBe('not_delivered');
  await joinAsBuyer(await cast.buyer({ displayName: 'Lin Nguyen' }), agent, closingId);
  expect(isReadyForBuyer(await item.act(complianceApi.item))).toBe(true);

  await agent.call(closingsApi.fallThrough, { closingId, relist: false });
  const backup = await cast.buyer({ displayName: 'Linh Nguyễn' });
  await joinAsBuyer(backup, agent, await acceptOffer(server, house));
  expect(await item.status()).toBe('acknowledged');
});

test("paper under another name is the buyer's when the agent says so, and goes with them", async () => {
  const closingId = await sellTo(buyer);
  await signOnPaper({});
  expect(await item.status()).toBe('awaiting');
  await signOnPaper({ isBuyers: true });
  expect(await item.status()).toBe('acknowledged');
  await agent.call(closingsApi.removeBuyer, { closingId });
  expect(await item.status()).toBe('not_delivered');
});

test('once it falls through, nothing is asked of that buyer, and their agent has each client apart', async () => {
  const rep = await cast.agent();
  const next = await cast.buyer({ displayName: 'Nia Next', agentCode: rep.agentCode });
  await buyer.call(buyersApi.saveProfile, { agentCode: rep.agentCode });
  await cast.checkIn(buyer, house.event, { anonymous: false });
  const fallen = await sellTo(buyer);
  await agent.call(closingsApi.fallThrough, { closingId: fallen, relist: true });
  await expectRefusal(acknowledge(buyer, item), WHY_NOT_ACKNOWLEDGED.not_needed);

  const copiesIn = async (closingId) =>
    (await rep.call(complianceApi.myCopies, { closingId })).items;
  expect(await copiesIn(await sellTo(next))).toMatchObject([
    { buyerName: 'Nia Next', status: 'waiting' },
  ]);
  expect(await copiesIn(fallen)).toMatchObject([{ buyerName: 'Bea Buyer', status: 'not_needed' }]);

  await item.attach('second');
  await item.deliver('visitors');
  expect(await noticesOf(server, buyer, 'disclosure_delivered')).toHaveLength(1);
});

test('a wrong PDF can be removed until it is delivered, and what it replaced counts again', async () => {
  await sellTo(buyer);
  await acknowledge(buyer, item);
  const wrong = { documentId: (await item.attach('a tax return')).id };
  await signOnPaper({});
  await item.act(complianceApi.removeDocument, wrong);

  await expectRefusal(open(house.seller, wrong), NOT_FOUND);
  expect(await item.act(complianceApi.item)).toMatchObject({ status: 'acknowledged', version: 1 });
  expect(await item.records()).toMatchObject(Array(3).fill({ version: 1, lapse: null }));
  await expectRefusal(
    item.act(complianceApi.removeDocument, { documentId: item.documentId }),
    DOCUMENT_MUST_STAY,
  );
});
