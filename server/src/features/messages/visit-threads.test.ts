import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { CONTACT_IS_AGENT, HOST_CHANGED } from '@open-house/contract/messages/shared-name';
import {
  ANOTHER_HOST,
  AWAITS_ANSWER,
  LEFT_THREAD,
  THREAD_CLOSED,
  VISITOR_HAS_AGENT,
  WORDS_ONLY,
} from '@open-house/contract/messages/thread';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { describe, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { pdfOf } from '../../files/pdf.test-data';
import { heardBy, say, sayAboutVisit, sendFile, threadsOf } from './talk.test-data';

const { server, cast } = useTestServer();

async function visited(profile = {}, choices = {}) {
  const home = await cast.openHouse();
  const buyer = await cast.buyer(profile);
  return { ...home, buyer, visit: await cast.checkIn(buyer, home.event, choices) };
}

async function asked(profile, choices) {
  const scene = await visited(profile, choices);
  const { threadId } = await sayAboutVisit(scene.buyer, scene.visit, 'How old is the roof?');
  return { ...scene, thread: { threadId } };
}

test('a visitor asks under their code, and no row of the thread says who they are', async () => {
  const { agent, buyer, seller, thread } = await asked();
  await say(agent, thread, 'From 2019.');
  await say(agent, thread, 'With a warranty.');
  await buyer.call(messagesApi.block, { ...thread, personId: agent.id, isBlocked: true });
  expect(await threadsOf(agent)).toMatchObject([{ title: `Buyer #${buyer.anonCode}` }]);
  expect(await threadsOf(buyer)).toMatchObject([{ title: 'Alex Agent', unread: 2 }]);
  expect(await noticesOf(server, buyer, 'message_received')).toMatchObject([
    { body: 'With a warranty.' },
  ]);
  await expectRefusal(heardBy(seller, thread), NOT_FOUND);
  expect((await tablesHolding(server, [buyer.id])).join()).not.toMatch(/thread|messages|blocks/);
});

test('a visitor sends no file and no card', async () => {
  const { buyer, listing, thread } = await asked();
  await expectRefusal(sendFile(buyer, thread, 'pdf', pdfOf('Mine')), WORDS_ONLY);
  await expectRefusal(say(buyer, thread, 'This', { listingId: listing.id }), WORDS_ONLY);
});

test('the hosts write first once between them, and again only after an answer', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const [coAgent, buyer] = [await cast.coAgent(agent, listing), await cast.buyer()];
  const visit = await cast.checkIn(buyer, event);
  const greetings = [1, 2].map(() => sayAboutVisit(coAgent, visit, 'Thanks for coming'));
  expect(await refusalsAmong(greetings)).toEqual([AWAITS_ANSWER.code]);
  await expectRefusal(sayAboutVisit(agent, visit, 'And from me'), ANOTHER_HOST);
  await sayAboutVisit(buyer, visit, 'Thank you');
  const thread = await sayAboutVisit(coAgent, visit, 'Any questions?');
  expect(await heardBy(buyer, thread)).toEqual([
    'Thanks for coming',
    'Thank you',
    'Any questions?',
  ]);
  expect(await threadsOf(agent)).toEqual([]);
});

test('each visit has a thread of its own', async () => {
  const { agent, buyer, listing, thread } = await asked();
  const again = await cast.checkIn(buyer, await cast.event(agent, listing));
  expect((await sayAboutVisit(buyer, again, 'Back again')).threadId).not.toBe(thread.threadId);
});

test('a visitor who had an agent at the door is never written to', async () => {
  const { agentCode } = await cast.agent({ displayName: 'Robin Rep' });
  const { agent, buyer, visit } = await visited({ agentCode });
  await expectRefusal(sayAboutVisit(agent, visit, 'Hello'), VISITOR_HAS_AGENT);
  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  const { threadId } = await sayAboutVisit(buyer, visit, 'Is there parking?');
  await expectRefusal(sayAboutVisit(agent, visit, 'Yes'), VISITOR_HAS_AGENT);
  expect(await agent.call(messagesApi.get, { threadId })).toMatchObject({
    closedBecause: VISITOR_HAS_AGENT.message,
    buyerAgent: { name: 'Robin Rep' },
  });
});

test('the host sees the same whether the visitor reads, blocks, takes an agent or is deleted', async () => {
  const { agent, buyer, thread } = await asked();
  await say(agent, thread, 'From 2019.');
  const look = () =>
    Promise.all([
      threadsOf(agent),
      agent.call(messagesApi.get, thread),
      agent.call(messagesApi.list, thread),
      noticesOf(server, agent, 'message_received'),
    ]);
  const before = await look();
  await buyer.call(messagesApi.markRead, { ...thread, position: 2 });
  await buyer.call(messagesApi.mute, { ...thread, isMuted: true });
  await buyer.call(messagesApi.block, { ...thread, personId: agent.id, isBlocked: true });
  await buyer.call(buyersApi.saveProfile, { agentCode: (await cast.agent()).agentCode });
  expect(await look()).toEqual(before);

  await say(agent, thread, 'Blocked');
  expect(await heardBy(buyer, thread)).not.toContain('Blocked');
  const blocked = await look();
  await buyer.call(accountsApi.deleteAccount);
  expect(await look()).toEqual(blocked);
  expect(await say(agent, thread, 'Still there?')).toMatchObject({ position: 4 });
});

test("a host's block of a named client does not touch that person's anonymous thread", async () => {
  const { agent, buyer, thread } = await asked();
  await buyer.call(buyersApi.saveProfile, { agentCode: agent.agentCode });
  const named = await buyer.call(messagesApi.openWithAgent);
  await agent.call(messagesApi.block, { ...named, personId: buyer.id, isBlocked: true });
  await say(buyer, thread, 'And the boiler?');
  expect(await heardBy(agent, thread)).toContain('And the boiler?');
  expect((await agent.call(messagesApi.get, thread)).others).toMatchObject([{ isBlocked: false }]);
});

test('an agent who joined after the visit never gets its thread, even as the only agent left', async () => {
  const { agent, buyer, listing, visit, thread } = await asked();
  server.clock.advance(1000);
  const late = await cast.coAgent(agent, listing);
  await cast.setAgentStatus(agent, 'rejected');
  await expectRefusal(sayAboutVisit(late, visit, 'Hello'), NOT_FOUND);
  await expectRefusal(heardBy(late, thread), NOT_FOUND);
  await expectRefusal(say(buyer, thread, 'Anyone?'), THREAD_CLOSED);
});

test('a removed guest takes the thread along, and a deleted account its named one', async () => {
  const { agent, event, buyer, thread } = await asked(
    { displayName: 'Quincy Named' },
    { anonymous: false },
  );
  await say(agent, thread, 'Dear Quincy');
  await buyer.call(accountsApi.deleteAccount);
  const guest = { id: crypto.randomUUID() };
  await cast.addGuest(agent, event, guest);
  await sayAboutVisit(agent, guest, 'Dear Zither');
  await agent.call(hostingApi.removeGuest, { eventId: event.id, visitId: guest.id });
  expect(await tablesHolding(server, ['Quincy', 'Zither'])).toEqual([]);
});

test("a named visitor's messages are in their contact's timeline", async () => {
  const { agent, thread } = await asked({}, { anonymous: false, phone: '6175550123' });
  await server.runJobs();
  const [{ id: contactId }] = (await agent.call(contactsApi.list)).items;
  expect((await agent.call(contactsApi.timeline, { contactId })).entries).toContainEqual(
    expect.objectContaining({
      lines: ['How old is the roof?'],
      route: `/threads/${thread.threadId}`,
    }),
  );
});

describe('Share my name', () => {
  const TOLD = { name: 'Ysolde Vane', phone: '617 555 0177' };
  const share = (buyer, thread, agent) =>
    buyer.call(messagesApi.shareName, { ...thread, ...TOLD, agentId: agent.id });

  test('first lists every visit under the code, and none under another', async () => {
    const { agent, buyer, event, thread } = await asked({ preapproved: true });
    await cast.feedback(buyer, event, { comment: 'We love it.' });
    server.clock.advance(1000);
    await cast.checkIn(buyer, (await cast.openHouse({ address: '9 Oak Lane' })).event);
    await buyer.call(buyersApi.renewAnonCode);
    await cast.checkIn(buyer, (await cast.openHouse({ address: '3 Ash Road' })).event);
    expect(await buyer.call(messagesApi.previewName, thread)).toMatchObject({
      agentId: agent.id,
      anonCode: buyer.anonCode,
      visits: [
        { address: '9 Oak Lane', isKnownToAgent: false },
        {
          isKnownToAgent: true,
          profileSnapshot: { preapproved: true },
          feedback: { comment: 'We love it.' },
        },
      ],
    });
  });

  test('tells one agent, renews the code and files a bare lead, all gone with the account', async () => {
    const { agent, buyer, seller, listing, event, visit, thread } = await asked();
    await Promise.all([share(buyer, thread, agent), share(buyer, thread, agent)]);
    expect(await threadsOf(agent)).toMatchObject([{ title: TOLD.name, unread: 2 }]);
    expect((await buyer.call(accountsApi.me)).buyerProfile.anonCode).not.toBe(buyer.anonCode);
    expect(await buyer.call(visitsApi.meetings, { listingId: listing.id })).toMatchObject({
      metHostByName: true,
    });

    const { items: filed } = await agent.call(contactsApi.list);
    expect(filed).toMatchObject([{ name: TOLD.name, phone: '+16175550177' }]);
    const lead = JSON.stringify(
      await Promise.all(
        [contactsApi.get, contactsApi.timeline].map((read) =>
          agent.call(read, { contactId: filed[0].id }),
        ),
      ),
    );
    for (const clue of [buyer.anonCode, visit.id, listing.address, thread.threadId])
      expect(lead).not.toContain(clue);
    for (const reader of [agent, seller])
      expect(
        JSON.stringify(await reader.call(visitsApi.attendees, { eventId: event.id })),
      ).not.toContain('Ysolde');

    await buyer.call(accountsApi.deleteAccount);
    expect(await tablesHolding(server, ['Ysolde', '5550177', '555-0177'])).toEqual([]);
    expect(await heardBy(agent, thread)).toEqual(['How old is the roof?']);
  });

  test('is not passed on with the thread', async () => {
    const { agent, event } = await cast.openHouse();
    const [standIn, buyer] = [await cast.agent(), await cast.buyer()];
    await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: standIn.agentCode });
    const thread = await sayAboutVisit(buyer, await cast.checkIn(buyer, event), 'Hello');
    const { threadId } = thread;
    await share(buyer, { threadId }, standIn);
    await agent.call(hostingApi.takeBack, { eventId: event.id });

    await expectRefusal(share(buyer, { threadId }, standIn), HOST_CHANGED);
    await say(buyer, thread, 'Is it still for sale?');
    expect(await heardBy(agent, thread)).toEqual(['Is it still for sale?']);
    expect(await threadsOf(agent)).toMatchObject([{ title: `Buyer #${buyer.anonCode}` }]);
    expect(await heardBy(standIn, thread)).toHaveLength(2);
    await expectRefusal(say(standIn, thread, 'Yes'), LEFT_THREAD);
  });

  test('is refused to a buyer who has since taken an agent', async () => {
    const { agent, buyer, thread } = await asked();
    await buyer.call(buyersApi.saveProfile, { agentCode: (await cast.agent()).agentCode });
    await expectRefusal(share(buyer, thread, agent), CONTACT_IS_AGENT);
  });
});
