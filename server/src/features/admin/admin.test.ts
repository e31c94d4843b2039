import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { adminApi } from '@open-house/contract/admin/endpoints';
import { agentsApi } from '@open-house/contract/agents/endpoints';
import { UNKNOWN_AGENT_CODE } from '@open-house/contract/buyers/endpoints';
import { NOT_ALLOWED, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { beforeAll, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let admin;
beforeAll(async () => {
  admin = await cast.admin();
});

const find = async (search) => (await admin.call(adminApi.users, { search })).items;
const setRole = ({ id }, role) => admin.call(adminApi.setRole, { userId: id, role });

test('people are found by the start of a name or an email, or by a number, with no anonymous code', async () => {
  const buyer = await cast.buyer({ displayName: 'Imani Brooks' });
  const phone = '617-555-0177';
  await buyer.call(accountsApi.sendPhoneProof, { phone });
  await buyer.call(accountsApi.provePhone, { phone, code: server.codeSender.sent.at(-1).code });

  for (const search of ['IMANI b', buyer.email.slice(0, 20).toUpperCase(), '(617) 555 0177'])
    expect(await find(search)).toMatchObject([{ id: buyer.id, role: 'buyer' }]);
  expect(await find('%')).toEqual([]);
  expect(JSON.stringify(await find())).not.toContain('anonCode');
});

test('people are found by the start of any part of their name', async () => {
  const { id } = await cast.buyer({ displayName: "Renée O'Hara-Quintero Jr." });
  for (const search of ['quint', "o'har", 'Hara-Qui', 'quintero renée'])
    expect(await find(search)).toMatchObject([{ id }]);
  for (const search of ['uintero', "\\' & !"]) expect(await find(search)).toEqual([]);
});

test('people are found with or without the marks on their letters', async () => {
  const { id } = await cast.buyer({ displayName: 'Đặng Thị Nguyễn' });
  for (const search of ['nguyen', 'NGUYỄN', 'dang thi', 'Nguyễn'.normalize('NFD')])
    expect(await find(search)).toMatchObject([{ id }]);
});

test('a buyer made an agent starts unverified, and is no longer a client', async () => {
  const agent = await cast.agent();
  const buyer = await cast.buyer({ agentCode: agent.agentCode, preapproved: true });
  await setRole(buyer, 'agent');
  await expectRefusal(cast.listing(buyer), VERIFICATION_REQUIRED);
  await setRole(buyer, 'seller');
  expect(await buyer.call(accountsApi.me)).toMatchObject({
    role: 'seller',
    buyerProfile: { preapproved: true, agent: null },
  });
});

test('a former agent leaves nothing on the market, and is verified afresh if they return', async () => {
  const { agent, event } = await cast.openHouse();
  const client = await cast.buyer({ agentCode: agent.agentCode });
  const queued = async () => (await admin.call(agentsApi.applications)).items.map(({ id }) => id);

  await setRole(agent, 'buyer');
  await expectRefusal(cast.listing(agent), NOT_ALLOWED);
  await expectRefusal(cast.buyer({ agentCode: agent.agentCode }), UNKNOWN_AGENT_CODE);
  expect((await client.call(accountsApi.me)).buyerProfile.agent).toBeNull();
  expect(await client.call(eventsApi.get, { eventId: event.id })).toMatchObject({
    status: 'cancelled',
    listing: { status: 'withdrawn' },
  });
  expect(await queued()).not.toContain(agent.id);

  await setRole(agent, 'agent');
  await expectRefusal(cast.listing(agent), VERIFICATION_REQUIRED);
  expect(await queued()).toContain(agent.id);
});

test('setting the role that an agent already has changes nothing', async () => {
  const { agent, event } = await cast.openHouse();
  await setRole(agent, 'agent');
  expect(await agent.call(eventsApi.get, { eventId: event.id })).toMatchObject({
    status: 'live',
    qrToken: event.qrToken,
  });
});
