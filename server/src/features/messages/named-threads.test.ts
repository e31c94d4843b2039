import { randomUUID } from 'node:crypto';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { ID_TAKEN, NOT_FOUND, VERIFICATION_REQUIRED } from '@open-house/contract/core/errors';
import { NOT_A_PDF } from '@open-house/contract/core/file-errors';
import { householdsApi } from '@open-house/contract/households/endpoints';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { LEFT_THREAD, NO_AGENT_TO_ASK, THREAD_CLOSED } from '@open-house/contract/messages/thread';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { NOT_A_PICTURE } from '@open-house/contract/photos/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { moveIn } from '../households/household.test-data';
import { pushesTo, registerDevice } from '../notifications/pushes.test-data';
import { heardBy, say, sendFile, sendPhotoAndPdf, threadsOf } from './talk.test-data';

const { server, cast } = useTestServer();

async function clientAndAgent() {
  const agent = await cast.agent();
  const buyer = await cast.buyer({ agentCode: agent.agentCode });
  return { agent, buyer, thread: await buyer.call(messagesApi.openWithAgent) };
}

const unreadOf = async (person) => (await person.call(messagesApi.unread)).count;

describe('a thread', () => {
  test('brings a hint, a push that opens it and a count, until it is read', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    expect(await agent.call(messagesApi.openWithClient, { buyerId: buyer.id })).toEqual(thread);
    expect(await threadsOf(agent)).toEqual([]);
    await registerDevice(agent);
    const live = await openLive(server, agent);

    await say(buyer, thread, 'Hello');
    await say(buyer, thread, 'How old is the roof?');
    await expect.poll(() => live.messages).toContainEqual({ type: 'changed', topic: 'messages' });
    live.close();
    await server.runJobs();
    const notice = {
      title: 'Bea Buyer',
      body: 'How old is the roof?',
      route: `/threads/${thread.threadId}`,
    };
    expect(pushesTo(server, agent.id, 'message_received')).toMatchObject([
      { notification: notice },
    ]);
    expect(await threadsOf(agent)).toMatchObject([
      { title: 'Bea Buyer', unread: 2, lastMessage: { text: notice.body, isOwn: false } },
    ]);
    expect([await unreadOf(agent), await unreadOf(buyer)]).toEqual([2, 0]);

    await say(agent, thread, 'Written offline, before reading');
    await agent.call(messagesApi.markRead, { ...thread, position: 1 });
    expect(await unreadOf(agent)).toBe(1);
    await agent.call(messagesApi.markRead, { ...thread, position: 99 });
    expect(await noticesOf(server, agent, 'message_received')).toEqual([]);
    await say(buyer, thread, 'Thanks');
    expect(await unreadOf(agent)).toBe(1);
  });

  test('takes a message once, however often it is sent', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    const id = randomUUID();
    const [first, ...again] = await Promise.all(
      [1, 2, 3].map(() => say(buyer, thread, 'Hi', { id })),
    );
    expect(again).toEqual([first, first]);
    await expectRefusal(say(agent, thread, 'Mine', { id }), ID_TAKEN);
    await buyer.call(buyersApi.saveProfile, { agentCode: null });
    expect(await say(buyer, thread, 'Hi', { id })).toEqual(first);
    expect(await heardBy(agent, thread)).toEqual(['Hi']);
  });

  test('has one order for all, and is read back by cursor and on by position', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    await Promise.all(
      [agent, buyer].map(async (writer, side) => {
        for (let n = 0; n < 30; n++) await say(writer, thread, `${side} ${n}`);
      }),
    );
    expect(await heardBy(agent, thread)).toEqual(await heardBy(buyer, thread));
    const read = (args) => buyer.call(messagesApi.list, { ...thread, ...args });
    const positions = (...pages) =>
      pages.flatMap(({ items }) => items.map(({ position }) => position));
    const newest = await read();
    const oldest = await read({ cursor: newest.nextCursor });
    expect(positions(newest, oldest)).toEqual(Array.from({ length: 60 }, (_, n) => 60 - n));
    expect(oldest.nextCursor).toBeNull();
    expect(positions(await read({ after: 58 }))).toEqual([60, 59]);
  });

  test('is quiet when muted, and a block holds in every thread of the two', async () => {
    const { agent, seller, listing } = await cast.openHouse();
    await seller.call(buyersApi.saveProfile, { agentCode: agent.agentCode });
    const selling = await seller.call(messagesApi.openWithSellers, { listingId: listing.id });
    const buying = await seller.call(messagesApi.openWithAgent);
    await seller.call(messagesApi.mute, { ...selling, isMuted: true });
    await say(agent, selling, 'Muted');
    expect(await threadsOf(seller)).toMatchObject([{ isMuted: true, unread: 1 }]);
    expect(await unreadOf(seller)).toBe(0);

    const block = (isBlocked) =>
      seller.call(messagesApi.block, { ...selling, personId: agent.id, isBlocked });
    await block(true);
    await say(agent, buying, 'Blocked');
    expect(await noticesOf(server, seller, 'message_received')).toEqual([]);
    await block(false);
    await say(agent, buying, 'Unblocked');
    expect(await heardBy(seller, buying)).toEqual(['Unblocked']);
  });

  test('loses a message that is reported and hidden', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    const { id: messageId } = await say(agent, thread, 'Something vile');
    await buyer.call(messagesApi.reportAbuse, { ...thread, messageId, reason: 'abuse' });
    const admin = await cast.admin();
    const [reported] = (await admin.call(moderationApi.cases, { status: 'open' })).items;
    expect(reported).toMatchObject({ kind: 'message', text: 'Something vile' });
    await admin.call(moderationApi.decide, { caseId: reported.id, status: 'hidden' });
    expect(await buyer.call(messagesApi.list, thread)).toMatchObject({
      revision: 1,
      items: [{ text: '', isHidden: true }],
    });
    expect(await noticesOf(server, buyer, 'message_received')).toEqual([]);
  });

  test('gives its photos and PDFs only to those who got the message', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    const { pdfMessageId, ...photo } = await sendPhotoAndPdf(buyer, thread);
    const { bytes } = await agent.call(messagesApi.photo, photo);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 300 });
    expect(await agent.call(messagesApi.pdf, { pdfMessageId })).toMatchObject({
      name: 'Roof quote.pdf',
    });

    const partner = await cast.buyer();
    await moveIn(partner, buyer);
    await expectRefusal(partner.call(messagesApi.photo, photo), NOT_FOUND);
    await expectRefusal(partner.call(messagesApi.pdf, { pdfMessageId }), NOT_FOUND);
    const junk = new File(['<html>'], 'roof.pdf');
    await expectRefusal(sendFile(buyer, thread, 'pdf', junk), NOT_A_PDF);
    await expectRefusal(sendFile(buyer, thread, 'photo', junk), NOT_A_PICTURE);
  });
});

describe("a household's thread", () => {
  test('needs an agent on the app', async () => {
    await expectRefusal((await cast.buyer()).call(messagesApi.openWithAgent), NO_AGENT_TO_ASK);
  });

  test('gives a joiner nothing earlier and a leaver nothing later, even its founder', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    await say(buyer, thread, 'Alone');
    const partner = await cast.buyer({ displayName: 'Pat Partner' });
    await moveIn(partner, buyer);
    expect(await partner.call(messagesApi.openWithAgent)).toEqual(thread);
    await say(partner, thread, 'Together');
    await buyer.call(householdsApi.leave);
    server.clock.advance(1000);
    await moveIn(await cast.buyer({ displayName: 'Nat Next' }), partner);
    await say(agent, thread, 'Afterwards');

    expect(await heardBy(buyer, thread)).toEqual(['Alone', 'Together']);
    expect(await heardBy(partner, thread)).toEqual(['Together', 'Afterwards']);
    expect(await threadsOf(buyer)).toMatchObject([{ title: 'Alex Agent and Pat Partner' }]);
    expect(await threadsOf(agent)).toMatchObject([{ title: 'Pat Partner and Nat Next' }]);
    await expectRefusal(say(buyer, thread, 'Still here?'), LEFT_THREAD);
    expect(await buyer.call(messagesApi.openWithAgent)).not.toEqual(thread);
  });

  test('closes with the link, and opens again with it', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    await say(buyer, thread, 'Before');
    const next = await cast.agent();
    await buyer.call(buyersApi.saveProfile, { agentCode: next.agentCode });
    await expectRefusal(say(agent, thread, 'Come back'), THREAD_CLOSED);
    await expectRefusal(heardBy(next, thread), NOT_FOUND);
    await buyer.call(buyersApi.saveProfile, { agentCode: agent.agentCode });
    await say(agent, thread, 'Welcome back');
    expect(await heardBy(buyer, thread)).toEqual(['Before', 'Welcome back']);
  });

  test("keeps a home's card from a housemate who sells that home", async () => {
    const { agent, seller, listing } = await cast.openHouse();
    const buyer = await cast.buyer({ agentCode: agent.agentCode });
    await moveIn(seller, buyer);
    const thread = await buyer.call(messagesApi.openWithAgent);
    await say(buyer, thread, null, { listingId: listing.id });
    await say(buyer, thread, 'Dinner?');
    const logOf = async (person) => (await person.call(messagesApi.list, thread)).items;
    expect(await logOf(agent)).toMatchObject([{}, { home: { address: listing.address } }]);
    expect(await logOf(seller)).toMatchObject([{ position: 1, text: 'Dinner?' }]);

    const draft = await cast.listing(agent, { status: 'draft', address: '1 Secret Way' });
    await expectRefusal(say(buyer, thread, null, { listingId: draft.id }), NOT_FOUND);
  });

  test('loses what a deleted account wrote, files too', async () => {
    const { agent, buyer, thread } = await clientAndAgent();
    const partner = await cast.buyer();
    await moveIn(partner, buyer);
    await say(buyer, thread, 'Stays');
    await say(partner, thread, 'Xylophone');
    const countFiles = async () =>
      (await server.db.selectFrom('files').select('id').execute()).length;
    const before = await countFiles();
    await sendPhotoAndPdf(partner, thread);
    await partner.call(accountsApi.deleteAccount);
    expect(await heardBy(agent, thread)).toEqual(['Stays']);
    expect(await tablesHolding(server, ['Xylophone', partner.id])).toEqual([]);
    expect(await countFiles()).toBe(before);
  });
});

describe("a listing's threads", () => {
  test('follow its people through joining, a hand-over, leaving and withdrawal', async () => {
    const { agent, seller, listing } = await cast.openHouse();
    const listingId = listing.id;
    const thread = await seller.call(messagesApi.openWithSellers, { listingId });
    await say(seller, thread, 'First');
    const coAgent = await cast.coAgent(agent, listing);
    await agent.call(listingPeopleApi.handOver, { listingId, agentId: coAgent.id });
    await say(seller, thread, 'Second');
    await agent.call(listingPeopleApi.leave, { listingId });
    await coAgent.call(listingsApi.update, { listingId, status: 'withdrawn' });
    await say(seller, thread, 'Third');

    expect(await heardBy(agent, thread)).toEqual(['First', 'Second']);
    expect(await heardBy(coAgent, thread)).toEqual(['Second', 'Third']);
    await cast.setAgentStatus(coAgent, 'rejected');
    await expectRefusal(heardBy(coAgent, thread), VERIFICATION_REQUIRED);
    await expectRefusal(say(seller, thread, 'Anyone?'), THREAD_CLOSED);
  });

  test("reach a visitor's agent without the visitor's code, and never the seller", async () => {
    const { agent, seller, listing, event } = await cast.openHouse();
    const { agent: buyersAgent, buyer } = await clientAndAgent();
    await cast.checkIn(buyer, event);
    const [{ buyerAgent }] = (await agent.call(visitsApi.attendees, { eventId: event.id })).items;
    const between = { listingId: listing.id, agentId: buyerAgent.userId };
    const thread = await agent.call(messagesApi.openBetweenAgents, between);
    await say(agent, thread, 'Any thoughts?');
    expect(await buyersAgent.call(messagesApi.openBetweenAgents, between)).toEqual(thread);
    const inbox = await threadsOf(buyersAgent);
    expect(inbox).toMatchObject([{ subtitle: `Listing agent · ${listing.address}` }]);
    expect(JSON.stringify(inbox)).not.toContain(buyer.anonCode);
    for (const outsider of [seller, buyer])
      await expectRefusal(heardBy(outsider, thread), NOT_FOUND);
  });

  test('count as meeting the agent by name', async () => {
    const { agent, seller, listing } = await cast.openHouse();
    const other = await cast.listing(agent, { address: '9 Oak Lane' });
    await say(
      seller,
      await seller.call(messagesApi.openWithSellers, { listingId: listing.id }),
      'Hi',
    );
    expect(await seller.call(visitsApi.meetings, { listingId: other.id })).toMatchObject({
      metHostByName: true,
    });
  });
});
