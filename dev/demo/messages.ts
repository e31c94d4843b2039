import { randomUUID } from 'node:crypto';
import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import type { Person } from '../people';
import { cycle } from './cycle';
import type { Demo } from './demo';

type Line = [speaker: Person, text: string, listingId?: string];

async function converse(
  { clock }: Demo,
  { threadId }: { threadId: string },
  lines: Line[],
): Promise<void> {
  for (const [speaker, text, listingId] of lines) {
    clock.advance(4 * MINUTE);
    const { position } = await speaker.call(messagesApi.send, {
      id: randomUUID(),
      threadId,
      text,
      listingId,
    });
    await speaker.call(messagesApi.markRead, { threadId, position });
  }
}

/** Someone who came to the showcase under a code, with no agent. */
async function askAnonymously(demo: Demo): Promise<void> {
  const { server, people, homes } = demo;
  const { visitId, buyerId } = await server.db
    .selectFrom('visitOwners')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['visitId', 'visitOwners.buyerId'])
    .where((eb) =>
      eb.and({ listingId: homes.showcase.listing.id, anonymous: true, represented: false }),
    )
    .orderBy('checkedInAt', 'desc')
    .executeTakeFirstOrThrow();
  for (const visitor of people.otherBuyers.filter(({ id }) => id === buyerId)) {
    await converse(demo, await visitor.call(messagesApi.openAboutVisit, { visitId }), [
      [visitor, 'How old is the roof?'],
      [people.agent, 'Nineteen years. The sellers have a quote for a new one.'],
      [visitor, 'Thanks. Has the basement ever taken water?'],
    ]);
  }
}

/** One thread of each kind, and one answer to what held visitors back. */
export async function addMessages(demo: Demo): Promise<void> {
  const { clock, now, homes } = demo;
  const { agent, buyerAgent, buyer, seller, coOwner } = demo.people;
  const listingId = homes.showcase.listing.id;
  clock.set(later(now, -3 * HOUR));

  await converse(demo, await buyer.call(messagesApi.openWithAgent), [
    [buyer, 'How old is the roof on this one?', listingId],
    [buyerAgent, "I'll ask the listing agent today."],
    [buyerAgent, 'Meanwhile, have a look at this.', cycle(homes.all, 5).listing.id],
  ]);
  const between = { listingId, agentId: buyerAgent.id };
  await converse(demo, await buyerAgent.call(messagesApi.openBetweenAgents, between), [
    [buyerAgent, 'Do you know the age of the roof?'],
    [agent, 'Nineteen years, and the sellers will credit a new one.'],
  ]);
  await converse(demo, await seller.call(messagesApi.openWithSellers, { listingId }), [
    [agent, 'Several visitors mention the roof. May I tell them about the credit?'],
    [seller, 'Yes, go ahead.'],
    [coOwner, 'Fine by me too.'],
  ]);
  await agent.call(concernsApi.answer, {
    listingId,
    tag: 'systems',
    text: 'The seller has a roof quote and will credit it.',
  });
  await askAnonymously(demo);
}
