import { ID_TAKEN, NOT_FOUND, refuse, refuseField } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import type { Message, MessageInput } from '@open-house/contract/messages/message';
import { WORDS_ONLY } from '@open-house/contract/messages/thread';
import { sql } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { idsOf } from '../../db/any-of';
import { lockRow } from '../../db/locks';
import { atomically, type Context } from '../../services';
import { loadListing } from '../listings/load-listing';
import type { Attached } from './attachments';
import { loadConversation, whyClosed, type Conversation } from './conversation';
import { findMessage, maySeeCard } from './log';
import type { Reader } from './tables';
import { tellReaders, type Recipient } from './tell-readers';

const MESSAGES_SENT: RateLimit = { name: 'message', tries: 1000, per: HOUR };

type Draft = MessageInput & Partial<Attached>;

/** Writers take turns from here on, so every reader's log has the same order. */
export async function lockConversation(context: Context, reader: Reader): Promise<Conversation> {
  await lockRow(context, 'threads', reader.threadId);
  return loadConversation(context, reader);
}

async function requireSendable(
  context: Context,
  conversation: Conversation,
  { listingId }: Draft,
): Promise<void> {
  const refusal = whyClosed(conversation);
  if (refusal) refuse(refusal);
  if (!listingId) return;
  if (conversation.isVisitor) refuse(WORDS_ONLY);
  if (!(await loadListing(context, listingId)).isPublic) refuseField('listingId', NOT_FOUND);
}

/** Adds it to the log of the sender, and of each other member who may see it and has not blocked them. */
async function deliver(
  { db, now }: Context,
  { thread, personId, others }: Conversation,
  messageId: string,
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    with readers as (
      insert into thread_readers as reader
        (thread_id, person_id, user_id, joined_at, last_message_at, last_position, read_position)
      select thread_id, member_id, nullif(member_id, ${thread.visitId}), ${now}, ${now}, 1,
        (member_id = ${personId})::integer
      from messages, unnest(${[personId, ...idsOf(others)]}::uuid[]) member_id
      where messages.id = ${messageId} and ${maySeeCard(sql.ref('memberId'))}
        and not exists (select from blocks where blocker_id = member_id and blocked_id = ${personId})
      on conflict (thread_id, person_id) do update set
        last_message_at = excluded.last_message_at,
        last_position = reader.last_position + 1,
        read_position = reader.read_position
          + case when reader.read_position = reader.last_position then excluded.read_position else 0 end
      returning thread_id, person_id, last_position, is_muted
    ), logged as (
      insert into thread_logs (thread_id, person_id, position, message_id)
      select thread_id, person_id, last_position, ${messageId} from readers
    )
    select person_id as id, is_muted from readers
  `.execute(db);
  return rows;
}

async function advance({ db }: Context, conversation: Conversation): Promise<void> {
  const { thread, personId, others, isVisitor } = conversation;
  const isGreeting = thread.visit && !isVisitor && thread.stage === 'empty';
  const stage = isGreeting ? 'greeted' : 'open';
  const hostId = thread.visit && (isVisitor ? others[0]?.id : personId);
  if (stage !== thread.stage || hostId !== thread.hostId)
    await db.updateTable('threads').set({ stage, hostId }).where('id', '=', thread.id).execute();
}

/** What an earlier attempt sent under this id, since a phone sends again when a reply is lost. */
export async function findSent(
  context: Context,
  sender: Reader,
  messageId: string,
): Promise<Message | undefined> {
  const earlier = await findMessage(context, sender, messageId);
  return earlier?.isOwn ? earlier : undefined;
}

/** For a conversation whose lock the transaction holds. */
export async function appendMessage(
  context: Context,
  conversation: Conversation,
  draft: Draft,
): Promise<Message> {
  const { threadId, personId, isVisitor } = conversation;
  const senderId = isVisitor ? null : personId;
  const isNew = await context.db
    .insertInto('messages')
    .values({ ...draft, text: draft.text ?? '', threadId, senderId, sentAt: context.now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return (await findSent(context, conversation, draft.id)) ?? refuse(ID_TAKEN);

  await requireSendable(context, conversation, draft);
  const recipients = await deliver(context, conversation, draft.id);
  await advance(context, conversation);
  const sent = (await findSent(context, conversation, draft.id)) ?? refuse(NOT_FOUND);
  await tellReaders(context, conversation, sent, recipients);
  return sent;
}

export async function postMessage(
  request: Context,
  sender: Reader,
  draft: Draft,
): Promise<Message> {
  await rateLimit(request, MESSAGES_SENT, sender.personId);
  return atomically(request, async (context) =>
    appendMessage(context, await lockConversation(context, sender), draft),
  );
}
