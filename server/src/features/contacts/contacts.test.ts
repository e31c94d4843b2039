import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { NUMBER_ON_FILE } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { TEXT_CONSENT_WORDING } from '@open-house/contract/visits/check-in-rules';
import { expect, test } from 'vitest';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { visitorFiling } from './file-visitors';
import { consenting, folderOf, importFile, namesIn } from './folder.test-data';

const { server, cast } = useTestServer();

test('a contact is added, changed and deleted, and nobody is added twice', async () => {
  const agent = await cast.agent();
  const ana = {
    name: 'Ana Ruiz',
    phone: '617.555.0101',
    email: 'Ana@Example.test',
    tags: 'VIP, vip; Condo',
  };
  const { id: contactId, ...saved } = await agent.call(contactsApi.create, ana);
  expect(saved).toMatchObject({
    name: 'Ana Ruiz',
    phone: '+16175550101',
    email: 'ana@example.test',
    tags: ['VIP', 'Condo'],
  });
  await expectRefusal(
    agent.call(contactsApi.create, { name: 'ana ruiz', phone: '(617) 555-0101' }),
    NUMBER_ON_FILE,
  );

  await agent.call(contactsApi.update, { contactId, name: 'Ana Soto', notes: 'Wants a yard' });
  expect(await namesIn(agent, { matching: 'yard' })).toEqual(['Ana Soto']);
  expect(await namesIn(agent, { matching: 'ruiz' })).toEqual([]);
  await agent.call(contactsApi.remove, { contactId });
  expect(await namesIn(agent)).toEqual([]);
});

test('search ignores accents, case, word order and phone format', async () => {
  const agent = await cast.agent();
  await importFile(
    agent,
    'Name,Phone,Tags\nĐặng Nguyễn,6175550101,VIP\nŁukasz O’Brien-Sø,+44 20 7946 0958,vip\nÉmile Zed,,Seller',
  );
  for (const matching of [
    'nguyen dang',
    'NGUYỄN'.normalize('NFD'),
    '(617) 555-01',
    '+1 617.555.0101',
    'dang 555-0101',
  ])
    expect(await namesIn(agent, { matching }), matching).toEqual(['Đặng Nguyễn']);
  for (const matching of ['lukasz', "o'brien so", 'obrien', '7946 0958'])
    expect(await namesIn(agent, { matching }), matching).toEqual(['Łukasz O’Brien-Sø']);
  expect(await namesIn(agent)).toEqual(['Đặng Nguyễn', 'Émile Zed', 'Łukasz O’Brien-Sø']);
  expect(await namesIn(agent, { tag: 'Vip' })).toHaveLength(2);
  expect((await agent.call(contactsApi.tags)).tags).toEqual([
    expect.stringMatching(/vip/i),
    'Seller',
  ]);
});

test('named visitors who can be reached are filed, once each, with the wording and time of their consent', async () => {
  const { agent, event } = await cast.openHouse();
  const visits = await Promise.all(
    ['Gus Guest', 'gus guest'].map((name) =>
      cast.addGuest(agent, event, consenting(name, '617-555-0102')),
    ),
  );
  await cast.addGuest(agent, event, { guestName: 'Una Unticked', phone: '617-555-0103' });
  await cast.checkIn(await cast.buyer(), event, { phone: '617-555-0104', textConsent: true });
  await cast.addGuest(agent, event, {
    guestName: 'Wes Door',
    email: 'wes@example.test',
    kind: 'neighbor',
    hasHomeToSell: true,
  });
  await cast.addGuest(agent, event, { guestName: 'Nia None' });
  await cast.addGuest(agent, event, {
    ...consenting('Rae Rep', '617-555-0106'),
    represented: true,
  });
  await Promise.all(visits.map(() => server.runJobs()));

  expect(await folderOf(agent)).toMatchObject([
    {
      phone: '+16175550102',
      tags: ['Visitor'],
      notes: 'Visited 12 Elm Street',
      texting: {
        block: null,
        consent: {
          wording: TEXT_CONSENT_WORDING,
          givenAt: server.clock.now(),
          enteredByHost: true,
        },
      },
    },
    { name: 'Una Unticked', texting: { block: 'declined' } },
    {
      tags: ['Neighbor', 'Home to sell'],
      texting: { block: 'no_phone' },
      emailing: { block: 'declined' },
    },
  ]);
});

test("a stand-in host's visitors are filed for the listing's agent alone", async () => {
  const { agent, event } = await cast.openHouse();
  const host = await cast.agent();
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: host.agentCode });
  await cast.addGuest(host, event, consenting('Gus Guest', '617-555-0102'));
  await server.runJobs();
  expect([await namesIn(agent), await namesIn(host)]).toEqual([['Gus Guest'], []]);
});

test('a contact goes with the last guest entry that would have filed it', async () => {
  const { agent, event } = await cast.openHouse();
  const ids = [crypto.randomUUID(), crypto.randomUUID()];
  for (const id of ids) {
    await cast.addGuest(agent, event, { id, ...consenting('Gus Guest', '617-555-0102') });
    await server.runJob(visitorFiling, { visitId: id });
  }
  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId: ids[0] });
  expect(await namesIn(agent)).toEqual(['Gus Guest']);
  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId: ids[1] });
  expect(await server.runJobs()).toEqual([]);
  expect(await namesIn(agent)).toEqual([]);
});

test("a contact that has the agent's notes stays when its guest entry is removed", async () => {
  const { agent, event } = await cast.openHouse();
  const visitId = crypto.randomUUID();
  await cast.addGuest(agent, event, { id: visitId, ...consenting('Gus Guest', '617-555-0102') });
  await server.runJobs();
  const [filed] = (await agent.call(contactsApi.list)).items;
  await agent.call(contactsApi.update, { ...filed, contactId: filed.id, notes: 'Wants a yard' });
  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId });
  expect((await agent.call(contactsApi.get, { contactId: filed.id })).notes).toBe('Wants a yard');
});

test("a deleted account takes its filed contact, and what it added to an agent's own", async () => {
  const [filing, knowing] = [await cast.openHouse(), await cast.openHouse()];
  await knowing.agent.call(contactsApi.create, { name: 'Quillon Leaver', phone: '617-555-0105' });
  const buyer = await cast.buyer({ displayName: 'Quillon Leaver' });
  for (const { event } of [filing, knowing])
    await cast.checkIn(buyer, event, {
      ...consenting(undefined, '617-555-0105'),
      email: 'leaver@example.test',
    });
  await server.runJobs();
  expect(await namesIn(filing.agent)).toEqual(['Quillon Leaver']);
  expect(await folderOf(knowing.agent)).toMatchObject([{ email: 'leaver@example.test' }]);

  await buyer.call(accountsApi.deleteAccount);
  expect([await namesIn(filing.agent), await namesIn(knowing.agent)]).toEqual([
    [],
    ['Quillon Leaver'],
  ]);
  expect(await tablesHolding(server, ['leaver@example.test'])).toEqual([]);
});
