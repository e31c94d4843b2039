import { randomUUID } from 'node:crypto';
import { links } from '@open-house/contract/core/links';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { VISITOR_HAS_AGENT } from '@open-house/contract/messages/thread';
import { expect } from 'vitest';
import { browserOf } from '../door/browser.test-data';
import { say, sayAboutVisit, threadsOf } from './talk.test-data';

const choose = ({ shopper, params: { threadId } }, endpoint, input) =>
  shopper.call(endpoint, { threadId, ...input });

const hostWrites = ({ agent, params }, text) =>
  say(agent, params, text).catch(({ code }) => expect(code).toBe(VISITOR_HAS_AGENT.code));

async function shunInTheApp(play) {
  await choose(play, messagesApi.markRead, { position: 2 });
  await choose(play, messagesApi.mute, { isMuted: true });
  await choose(play, messagesApi.block, { personId: play.agent.id, isBlocked: true });
}

async function shunOnThePage({ server, guestPage, agent }) {
  const page = await browserOf(server).open(links.guestThread(guestPage.guestToken));
  await page.submit({ form: 'mute', isMuted: true });
  const { html } = await page.submit({ form: 'block', personId: agent.id, isBlocked: true });
  expect(html).toMatch(/Unmute.*Unblock/s);
}

/** The selling side talks among itself, and with an agent who may be the visitor's. */
export async function afterVisit({ agent, seller, buyersAgent, listing: { id: listingId } }) {
  await say(seller, await seller.call(messagesApi.openWithSellers, { listingId }), 'Who came?');
  const between = { listingId, agentId: buyersAgent.id };
  await say(agent, await agent.call(messagesApi.openBetweenAgents, between), 'Any of yours?');
}

export async function byName({ facts, suspect, listing }) {
  if (!facts.agents) return;
  const thread = await suspect.call(messagesApi.openWithAgent);
  await say(suspect, thread, 'What about this one?', { listingId: listing.id });
}

export async function followUp(play) {
  const { shopper, guestPage, secretVisit, agent, params, facts } = play;
  const text = 'How old is the roof?';
  if (guestPage) await guestPage.submit({ form: 'messages', id: randomUUID(), text });
  else await sayAboutVisit(shopper, secretVisit, text);
  params.threadId = (await threadsOf(agent))[0].id;
  await hostWrites(play, 'It is from 2019.');

  if (facts.shunsHost) await (guestPage ? shunOnThePage : shunInTheApp)(play);
}

export const morning = (play) => hostWrites(play, 'Would you like a second look?');

export async function evening(play) {
  if (!play.facts.sharesName) return;
  await choose(play, messagesApi.shareName, {
    agentId: play.agent.id,
    name: 'Sue Spect',
    phone: '6175550181',
  });
}

export const ending = (play) => hostWrites(play, 'It is under offer now.');
