import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { expect, test } from 'vitest';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { consenting, folderOf, importFile, namesIn, timelineOf } from './folder.test-data';

const { server, cast } = useTestServer();

const pairsIn = async (agent, filter = {}) =>
  (await agent.call(contactsApi.duplicates, filter)).items.map(
    ({ first, second, shared }) => `${first.name}, ${second.name}: ${shared}`,
  );

test('an update keeps the extension and the further addresses that it does not mention', async () => {
  const agent = await cast.agent();
  const { id: contactId } = await agent.call(contactsApi.create, {
    name: 'Pat Loan',
    phone: '781-555-0100 x21',
    otherPhones: '781 555 0101\n(781) 555-0102 ext 3',
    otherEmails: ['Pat@Example.test', 'loan@example.test'],
  });
  const update = (changes) =>
    agent.call(contactsApi.update, { contactId, name: 'Pat', phone: '7815550100', ...changes });
  expect(await update({ email: 'pat@example.test' })).toMatchObject({
    extension: '21',
    otherPhones: ['+17815550101', '+17815550102;ext=3'],
    otherEmails: ['loan@example.test'],
  });
  expect(await namesIn(agent, { matching: '555-0102' })).toEqual(['Pat']);
  expect(await update({ extension: null, otherPhones: [] })).toMatchObject({
    extension: null,
    otherPhones: [],
  });
  await expect(update({ otherPhones: ['555'] })).rejects.toMatchObject({
    fields: { otherPhones: expect.any(String) },
  });
});

test("a guest's agent keeps their extension", async () => {
  const { agent, event } = await cast.openHouse();
  await cast.addGuest(agent, event, {
    represented: true,
    agentName: 'Kit',
    agentPhone: '781-555-0100 x9',
  });
  const { items } = await agent.call(visitsApi.attendees, { eventId: event.id });
  expect(items[0].buyerAgent.phone).toBe('+17815550100;ext=9');
});

test('a merge is suggested, until the agent says that they are two people', async () => {
  const agent = await cast.agent();
  await importFile(
    agent,
    'Name,Phone\nAl Roy,7815550101\nBo Roy,7815550101\nCy,7815550102 x1\nDi,7815550102 x2\nEd,7815550103\nEd,7815550104',
  );
  const [al, bo] = await folderOf(agent);
  expect(await pairsIn(agent)).toEqual(['Al Roy, Bo Roy: phone', 'Ed, Ed: name']);
  expect(await pairsIn(agent, { contactId: bo.id })).toEqual(['Al Roy, Bo Roy: phone']);
  await agent.call(contactsApi.keepApart, { contactId: bo.id, otherId: al.id });
  expect(await pairsIn(agent)).toEqual(['Ed, Ed: name']);

  const foreign = await (await cast.agent()).call(contactsApi.create, { name: 'Al Roy' });
  for (const { id: otherId } of [foreign, al])
    await expectRefusal(agent.call(contactsApi.merge, { contactId: al.id, otherId }), NOT_FOUND);
});

test("a merge loses nothing, and the visitor's part still goes with their account", async () => {
  const { agent, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer({ displayName: 'Roberto Quill' });
  const signIn = { ...consenting(undefined, '781-555-0110'), email: 'rq@example.test' };
  await cast.checkIn(buyer, event, signIn);
  await server.runJobs();
  const own = await agent.call(contactsApi.create, {
    name: 'Bob',
    phone: signIn.phone,
    notes: 'Golf',
  });
  const [, filed] = await folderOf(agent);
  await agent.call(contactsApi.planStep, {
    contactId: filed.id,
    nextStep: 'Call',
    nextStepOn: '2037-03-03',
  });
  const run = await agent.call(textingApi.start, {
    subjectId: event.id,
    kind: 'follow_up',
    message: 'Hi',
    recipientIds: [filed.id],
  });

  expect(
    await agent.call(contactsApi.merge, { contactId: filed.id, otherId: own.id }),
  ).toMatchObject({ id: own.id });
  await cast.checkIn(buyer, await cast.event(agent, listing), signIn);
  await server.runJobs();
  expect(await folderOf(agent)).toMatchObject([
    { name: 'Bob', email: signIn.email, notes: 'Golf\nVisited 12 Elm Street', nextStep: 'Call' },
  ]);
  expect(await timelineOf(agent, own)).toHaveLength(2);
  expect((await agent.call(textingApi.run, { runId: run.id })).turns).toMatchObject([
    { name: 'Bob' },
  ]);

  await buyer.call(accountsApi.deleteAccount);
  expect(await folderOf(agent)).toMatchObject([{ name: 'Bob', phone: '+17815550110' }]);
  expect(await tablesHolding(server, ['Roberto', signIn.email])).toEqual([]);
});

test('a timeline has named visits, answers, feedback, texts and steps, and no anonymous visit', async () => {
  const { agent, event } = await cast.openHouse();
  const buyer = await cast.buyer({ preapproved: true });
  const secret = await cast.event(agent, await cast.listing(agent, { address: '1 Secret Way' }));
  await cast.checkIn(buyer, secret);
  await cast.feedback(buyer, secret, { comment: 'Between us.' });
  const visit = await cast.checkIn(buyer, event, {
    ...consenting(undefined, '781-555-0111'),
    partySize: 2,
  });
  await cast.feedback(buyer, event);
  await server.runJobs();
  const [contact] = await folderOf(agent);
  const run = await agent.call(textingApi.start, {
    subjectId: event.id,
    kind: 'thank_you',
    message: 'Hi',
    recipientIds: [visit.id],
  });
  for (const state of ['copied', 'opened'])
    await agent.call(textingApi.mark, { runId: run.id, recipientId: visit.id, state });
  await agent.call(textingApi.discard, { runId: run.id });
  server.clock.advance(MINUTE);
  await agent.call(contactsApi.planStep, {
    contactId: contact.id,
    nextStep: 'Call',
    nextStepOn: '2037-03-03',
  });

  const dueBy = async (until) => (await agent.call(contactsApi.nextSteps, { until })).items;
  expect(await dueBy('2037-03-02')).toEqual([]);
  expect(await dueBy('2037-03-03')).toMatchObject([
    { name: 'Bea Buyer', nextStepOn: '2037-03-03' },
  ]);
  await agent.call(contactsApi.clearStep, { contactId: contact.id, isDone: true });
  expect(await dueBy()).toEqual([]);
  expect(await timelineOf(agent, contact)).toEqual([
    ['Done: Call'],
    ['Text prepared', 'Thank-you, about 12 Elm Street'],
    ['Left feedback on 12 Elm Street', expect.any(String), expect.any(String), '“Lovely light.”'],
    ['Signed in at 12 Elm Street', '2 people · Preapproved'],
  ]);
});

test('a linked client is in the folder while linked, and is one contact with their named visits', async () => {
  const { agent, event } = await cast.openHouse();
  const { agentCode } = agent;
  const [client, visitor] = [
    await cast.buyer({ displayName: 'Cal', agentCode }),
    await cast.buyer({ displayName: 'Val' }),
  ];
  await cast.checkIn(client, event);
  await cast.checkIn(visitor, event, consenting(undefined, '781-555-0112'));
  await server.runJobs();
  await visitor.call(buyersApi.saveProfile, { agentCode });
  const folder = await folderOf(agent);
  expect(folder).toMatchObject([
    { clientId: client.id, phone: null, email: null },
    { clientId: visitor.id, tags: ['Visitor', 'Client'], texting: { block: null } },
  ]);
  expect(await timelineOf(agent, folder[0])).toEqual([]);

  for (const buyer of [client, visitor])
    await buyer.call(buyersApi.saveProfile, { agentCode: null });
  expect(await folderOf(agent)).toMatchObject([{ name: 'Val', clientId: null, tags: ['Visitor'] }]);
});
