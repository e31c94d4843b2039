import { randomUUID } from 'node:crypto';
import { AGENTS, CONSUMERS, LISTING_AGENTS } from '../../../test/world';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { say, sayAboutVisit, sendPhotoAndPdf } from './talk.test-data';

export async function scene({ buyer, buyersAgent, agent, seller, listing, visit }) {
  const [listingId, agentId] = [listing.id, buyersAgent.id];
  const question = await sayAboutVisit(buyer, visit, 'How old is the roof?');
  const atHome = await buyer.call(messagesApi.openWithAgent);
  await say(buyer, atHome, 'We saw this one.', { listingId });
  await say(seller, await seller.call(messagesApi.openWithSellers, { listingId }), 'Any news?');
  const betweenAgents = await agent.call(messagesApi.openBetweenAgents, { listingId, agentId });
  await say(agent, betweenAgents, 'The roof is from 2019.');
  await agent.call(messagesApi.block, { ...betweenAgents, personId: agentId, isBlocked: true });
  const household = ['buyer', 'housemate', 'buyersAgent'];
  return {
    allowed: {
      consumerOrVerifiedAgent: [...AGENTS, ...CONSUMERS],
      buyersAgent: ['buyersAgent'],
      agentOfEitherSide: [...LISTING_AGENTS, 'buyersAgent'],
      visitorOrHost: ['buyer', 'agent', 'coAgent'],
      threadReader: ['buyer', 'agent'],
      threadVisitor: ['buyer'],
      photoReader: household,
      pdfReader: household,
    },
    params: {
      ...(await sendPhotoAndPdf(buyersAgent, atHome)),
      agentId,
      buyerId: buyer.id,
      visitId: visit.id,
      threadId: question.threadId,
      messageId: question.id,
    },
    inputs: {
      openAboutVisit: {},
      send: { id: randomUUID(), text: 'It is from 2019.' },
      sendAboutVisit: { id: randomUUID(), text: 'Thanks for coming.' },
      markRead: { position: 1 },
      reportAbuse: { reason: 'abuse' },
    },
  };
}
