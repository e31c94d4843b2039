import { randomUUID } from 'node:crypto';
import { refuse } from '@open-house/contract/core/errors';
import { formatPhone } from '@open-house/contract/core/phone';
import {
  CONTACT_IS_AGENT,
  HOST_CHANGED,
  NAME_IS_KNOWN,
  type NamePreview,
  type SharedName,
} from '@open-house/contract/messages/shared-name';
import { THREAD_CLOSED } from '@open-house/contract/messages/thread';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { atomically, type Context } from '../../services';
import { findBuyerProfile, renewAnonCode } from '../buyers/profiles';
import { fileInquiry } from '../contacts/file-inquiry';
import { isWithheld, withheldIf } from '../listings/withheld';
import { isOnSellingSide } from '../parties/selling-side';
import { feedbackOf } from '../visits/feedback-of';
import { findClaim, visitIdsOf } from '../visits/owners';
import type { Conversation } from './conversation';
import type { Member } from './members';
import { appendMessage, lockConversation } from './post-message';

interface Terms {
  agent: Member;
  anonCode: string;
  /** A guest has none. */
  ownerId?: string;
}

async function termsOf(context: Context, { thread, others }: Conversation): Promise<Terms> {
  const { visit } = thread;
  if (!visit?.anonCode) refuse(NAME_IS_KNOWN);
  const ownerId = (await findClaim(context, visit.id))?.buyerId;
  const hasAgentNow = ownerId && (await findBuyerProfile(context, ownerId))?.agent;
  if (visit.represented || hasAgentNow) refuse(CONTACT_IS_AGENT);
  return { agent: others[0] ?? refuse(THREAD_CLOSED), anonCode: visit.anonCode, ownerId };
}

/** With the agent who is in the visitor's thread now. */
export async function hasSharedName({ db }: Context, visitor: Conversation): Promise<boolean> {
  const shared = await db
    .selectFrom('sharedNames')
    .select('agentId')
    .where('threadId', '=', visitor.threadId)
    .where('agentId', '=', anyOf(idsOf(visitor.others)))
    .executeTakeFirst();
  return shared !== undefined;
}

export async function previewName(context: Context, visitor: Conversation): Promise<NamePreview> {
  const { agent, anonCode, ownerId } = await termsOf(context, visitor);
  const found = await context.db
    .selectFrom('visits')
    .innerJoin('listings', 'listings.id', 'visits.listingId')
    .select(['visits.id', 'address', 'timeZone', 'checkedInAt', 'profileSnapshot', 'doorAnswers'])
    .select([
      isOnSellingSide(agent.id, sql.ref('visits.listingId')).as('isKnownToAgent'),
      feedbackOf('visits.id').as('feedback'),
      isWithheld('visits.listingId').as('isWithheld'),
    ])
    .where('visits.id', '=', ownerId ? sql<string>`any(${visitIdsOf(ownerId)})` : visitor.personId)
    .where('anonCode', '=', anonCode)
    .orderBy('checkedInAt', 'desc')
    .execute();
  const visits = found.map((visit) => withheldIf(visit.isWithheld, visit));
  return { agentId: agent.id, agentName: agent.name, anonCode, visits };
}

// A contact is exported, synced and passed on, so not even its words may hint at a visit.
const AS_FILED = { source: 'message', tag: 'Lead', title: 'Gave you their details' } as const;

function introduce({ name, phone, email }: SharedName): string {
  const ways = [phone && formatPhone(phone), email].filter(Boolean).join(' or ');
  return `I'm ${name}. You can reach me at ${ways}.`;
}

export function shareName(request: Context, reader: Conversation, told: SharedName): Promise<void> {
  return atomically(request, async (context) => {
    const visitor = await lockConversation(context, reader);
    const { agent, ownerId } = await termsOf(context, visitor);
    if (agent.id !== told.agentId) refuse(HOST_CHANGED);
    if (await hasSharedName(context, visitor)) return;

    const messageId = randomUUID();
    await appendMessage(context, visitor, { id: messageId, text: introduce(told) });
    const { contactId } = await fileInquiry(context, { ...told, ...AS_FILED, accountId: ownerId });
    const { threadId } = visitor;
    await context.db
      .insertInto('sharedNames')
      .values({ threadId, agentId: agent.id, name: told.name, messageId, contactId })
      .execute();
    if (ownerId) await renewAnonCode(context, ownerId);
  });
}
