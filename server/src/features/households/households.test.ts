import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { adminApi } from '@open-house/contract/admin/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { clientsApi } from '@open-house/contract/clients/endpoints';
import { householdsApi } from '@open-house/contract/households/endpoints';
import {
  AGENTS_DIFFER,
  HOUSEHOLD_FULL,
  IN_ANOTHER_HOUSEHOLD,
  OWN_HOUSEHOLD,
} from '@open-house/contract/households/household';
import { UNKNOWN_INVITATION } from '@open-house/contract/invitations/invitation';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { resetPassword } from '../accounts/codes.test-data';
import { moveIn } from './household.test-data';

const { server, cast } = useTestServer();

const NORA = { name: 'Nora Quinn', phone: '781-555-0164' };

let rita, tom, ann, bo;
beforeAll(async () => {
  rita = await cast.agent({ displayName: 'Rita' });
  tom = await cast.agent({ displayName: 'Tom' });
});
beforeEach(async () => {
  [ann, bo] = await Promise.all(['Ann', 'Bo'].map((displayName) => cast.buyer({ displayName })));
});

const namesWith = async (person) =>
  (await person.call(householdsApi.mine)).members.map(({ displayName }) => displayName);
const link = (buyer, { agentCode }) => buyer.call(buyersApi.saveProfile, { agentCode });
const agentsOf = (...people) =>
  Promise.all(
    people.map(async ({ call }) => (await call(accountsApi.me)).buyerProfile.agent?.name),
  );

test('a code can be read first, then joins one person, and the others are told', async () => {
  expect(await namesWith(ann)).toEqual(['Ann']);
  await link(ann, rita);
  const { code } = await ann.call(householdsApi.invite);
  await expectRefusal(ann.call(householdsApi.join, { code }), OWN_HOUSEHOLD);
  expect(await bo.call(householdsApi.preview, { code: code.toLowerCase() })).toEqual({
    memberNames: ['Ann'],
    theirAgent: { name: 'Rita', brokerage: 'Harbor Realty', isOnApp: true },
    yourAgent: null,
  });
  await bo.call(householdsApi.join, { code });
  expect(await namesWith(bo)).toEqual(['Ann', 'Bo']);
  expect(await agentsOf(ann, bo)).toEqual(['Rita', 'Rita']);
  expect(await noticesOf(server, ann, 'household_changed')).toMatchObject([
    { title: 'Bo joined your household' },
  ]);
  await expectRefusal((await cast.buyer()).call(householdsApi.join, { code }), UNKNOWN_INVITATION);
});

test('of those who join at once, no more than four get in', async () => {
  const joiners = await Promise.all([bo, cast.buyer(), cast.buyer(), cast.buyer()]);
  const codes = await Promise.all(joiners.map(() => ann.call(householdsApi.invite)));
  const joining = joiners.map((joiner, turn) => joiner.call(householdsApi.join, codes[turn]));
  expect(await refusalsAmong(joining)).toEqual([HOUSEHOLD_FULL.code]);
  await expectRefusal(ann.call(householdsApi.invite), HOUSEHOLD_FULL);
});

test("two who use each other's codes at once end in one household", async () => {
  const [fromAnn, fromBo] = await Promise.all(
    [ann, bo].map(({ call }) => call(householdsApi.invite)),
  );
  const joining = [ann.call(householdsApi.join, fromBo), bo.call(householdsApi.join, fromAnn)];
  expect(await refusalsAmong(joining)).toEqual([OWN_HOUSEHOLD.code]);
  expect((await namesWith(ann)).sort()).toEqual(['Ann', 'Bo']);
});

test('nobody is in two, a code dies with the membership, and the last one left is free', async () => {
  const cy = await cast.buyer({ displayName: 'Cy' });
  await moveIn(bo, ann);
  await expectRefusal(moveIn(ann, cy), IN_ANOTHER_HOUSEHOLD);
  const invitation = await bo.call(householdsApi.invite);
  await bo.call(householdsApi.leave);
  await expectRefusal(cy.call(householdsApi.join, invitation), UNKNOWN_INVITATION);
  await moveIn(ann, cy);
  expect([await namesWith(ann), await namesWith(bo)]).toEqual([['Cy', 'Ann'], ['Bo']]);
});

test('an invitation can be cancelled', async () => {
  const invitation = await ann.call(householdsApi.invite);
  expect(await ann.call(householdsApi.mine)).toMatchObject({ openInvitations: 1 });
  await ann.call(householdsApi.cancelInvites);
  await expectRefusal(bo.call(householdsApi.join, invitation), UNKNOWN_INVITATION);
});

test.each([
  ['theirs', 'Rita'],
  ['yours', 'Nora Quinn'],
])('with two agents they must choose, and keeping %s gives both %s', async (keepAgent, name) => {
  await link(ann, rita);
  await bo.call(buyersApi.saveProfile, { outsideAgent: NORA });
  const { code } = await ann.call(householdsApi.invite);
  await expectRefusal(bo.call(householdsApi.join, { code }), AGENTS_DIFFER);
  await bo.call(householdsApi.join, { code, keepAgent });
  expect(await agentsOf(ann, bo)).toEqual([name, name]);
});

test('a later change of agent follows for all, until one leaves', async () => {
  await moveIn(bo, ann);
  await link(bo, rita);
  expect(await noticesOf(server, ann, 'agent_link_changed')).toMatchObject([
    { title: "Rita is your household's agent" },
  ]);
  await ann.call(buyersApi.saveProfile, { preapproved: true });
  expect(await agentsOf(ann, bo)).toEqual(['Rita', 'Rita']);
  await rita.call(clientsApi.remove, { buyerId: bo.id });
  expect(await agentsOf(ann, bo)).toEqual([undefined, undefined]);

  await link(ann, tom);
  await bo.call(householdsApi.leave);
  await link(ann, { agentCode: null });
  expect(await agentsOf(ann, bo)).toEqual([undefined, 'Tom']);
});

test('deleting an account or becoming an agent leaves the rest with their agent', async () => {
  const cy = await cast.buyer({ displayName: 'Cy', agentCode: rita.agentCode });
  await moveIn(bo, ann);
  await moveIn(cy, bo);
  await ann.call(accountsApi.deleteAccount);
  expect(await namesWith(cy)).toEqual(['Bo', 'Cy']);
  expect(await noticesOf(server, cy, 'household_changed')).toMatchObject([
    { title: 'Someone left your household' },
  ]);
  await (await cast.admin()).call(adminApi.setRole, { userId: bo.id, role: 'agent' });
  expect([await namesWith(cy), await agentsOf(cy)]).toEqual([['Cy'], ['Rita']]);
});

test('a reset through an unproved address pauses the household and its codes, until confirmed', async () => {
  await moveIn(bo, ann);
  const invitation = await bo.call(householdsApi.invite);
  const owner = await resetPassword(server, bo);
  expect([await namesWith(ann), await namesWith(owner)]).toEqual([['Ann'], ['Bo']]);
  await expectRefusal(ann.call(householdsApi.join, invitation), UNKNOWN_INVITATION);
  await link(ann, rita);
  expect(await agentsOf(owner)).toEqual([undefined]);

  const { links } = await owner.call(accountsApi.pausedLinks);
  expect(links).toMatchObject([{ title: "Ann's household" }]);
  await owner.call(accountsApi.answerPausedLink, { pausedLinkId: links[0].id, keep: true });
  expect([await namesWith(ann), await agentsOf(owner)]).toEqual([['Ann', 'Bo'], ['Rita']]);
});

test('at the door of a home that a housemate is selling, the buyer is warned that they are known', async () => {
  const { seller, event } = await cast.openHouse();
  await moveIn(seller, ann);
  const isKnown = async ({ call }) =>
    (await call(visitsApi.doorstep, { eventId: event.id })).metHostByName;
  expect([await isKnown(ann), await isKnown(bo)]).toEqual([true, false]);
});
