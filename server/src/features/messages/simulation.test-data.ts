import { messagesApi } from '@open-house/contract/messages/endpoints';
import {
  agentOf,
  asParty,
  byId,
  changed,
  claimantOf,
  column,
  has,
  homes,
  verifiedAgents,
  where,
  whoCan,
  whoHas,
} from '../../../test/simulation/facts';

const write = ({ newId, newText }, call, { threadId }, more) =>
  call(messagesApi.send, { threadId, id: newId(), text: newText('Message'), ...more });

/** A guest reads as their visit, until an account claims it. */
const readerOf = (rows, personId) => claimantOf(rows, personId) ?? personId;

export const commands = {
  async askAgent(town) {
    const { rows, pick, as } = town;
    const buyer = as(pick(where(rows.buyerProfiles, { agentId: verifiedAgents(rows) })).userId);
    const listingId = pick(where(rows.listings, { isPublic: true })).id;
    await write(town, buyer, await buyer(messagesApi.openWithAgent), { listingId });
  },

  async writeAsSeller(town) {
    const listingId = town.pick(homes(town.rows, 'draft', 'active', 'under_offer')).id;
    const seller = asParty(town, listingId, 'sell');
    await write(town, seller, await seller(messagesApi.openWithSellers, { listingId }));
  },

  async writeToBuyersAgent(town) {
    const { rows, pick } = town;
    const between = {
      listingId: pick(homes(rows, 'active')).id,
      agentId: pick(verifiedAgents(rows)),
    };
    const agent = asParty(town, between.listingId, 'manage');
    await write(town, agent, await agent(messagesApi.openBetweenAgents, between));
  },

  async askHost(town) {
    const { visitId, buyerId } = town.pick(town.rows.visitOwners);
    const visitor = town.as(buyerId);
    await write(town, visitor, await visitor(messagesApi.openAboutVisit, { visitId }));
  },

  /** By anyone who ever had a message in it, so also by those who have left. */
  writeAgain(town) {
    const reader = town.pick(town.rows.threadReaders.filter(({ userId }) => userId));
    return write(town, town.as(reader.userId), reader);
  },
};

export const weights = { writeAgain: 4 };

function belongs(rows, { threadId, personId }) {
  const { kind, listingId, visitId, agentId, householdId, clientId } = byId(rows.threads, threadId);
  if ([visitId, agentId].includes(personId)) return true;
  // A suspension ends no part, so messages wait for when it is lifted.
  const holders = has(rows.users, { id: personId, isSuspended: true }) ? whoHas : whoCan;
  if (kind === 'sellers') return holders(rows, listingId, 'follow').includes(personId);
  if (kind !== 'household') {
    const isHost = has(rows.events, { listingId, hostId: personId });
    return isHost || holders(rows, listingId, 'manage').includes(personId);
  }
  const isAtHome = has(rows.householdMembers, { householdId, userId: personId, leftAt: null });
  return (isAtHome || personId === clientId) && agentOf(rows, personId) === agentId;
}

export const invariants = {
  'a message reaches only those who are in its thread at the time'(town) {
    const sent = changed(town, 'messages').filter(({ was }) => !was);
    return where(town.rows.threadLogs, { messageId: column(sent, 'id') }).filter(
      (delivery) => !belongs(town.rows, delivery),
    );
  },

  'a message reaches nobody who has blocked its sender': (town) =>
    changed(town, 'messages').flatMap(({ was, id: messageId, threadId, senderId }) => {
      const blockedId = senderId ?? byId(town.rows.threads, threadId).visitId;
      const personId = was ? [] : column(where(town.rows.blocks, { blockedId }), 'blockerId');
      return where(town.rows.threadLogs, { messageId, personId });
    }),

  'no visitor who had an agent is written to': ({ rows }) =>
    rows.messages.filter(
      ({ threadId, senderId }) =>
        senderId && byId(rows.visits, byId(rows.threads, threadId).visitId)?.represented,
    ),
};

export const secrets = ({ rows }) =>
  rows.messages.map(({ id: messageId, text, threadId }) => ({
    text,
    params: { threadId },
    readers: where(rows.threadLogs, { messageId }).map(({ personId }) => readerOf(rows, personId)),
  }));
