import { mapPage, type Page } from '@open-house/contract/core/reply';
import { dotted, listOf } from '@open-house/contract/core/words';
import type { Message } from '@open-house/contract/messages/message';
import {
  MOST_UNREAD_MESSAGES,
  type Thread,
  type ThreadSummary,
} from '@open-house/contract/messages/thread';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { nestedRow } from '../../db/nested';
import { readPage } from '../../db/paging';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { isWithheldFrom, WITHHELD } from '../listings/withheld';
import { DELETED_ACCOUNT_LABEL, findAttendee, labelOf } from '../visits/attendees';
import { othersAmong, selectThreads, whyClosed, type Conversation } from './conversation';
import { deliveredTo, IS_OWN, selectLog } from './log';
import { personIdsOf } from './members';
import { hasSharedName } from './share-name';

const OWN_LOG = {
  threadId: sql.ref<string>('reader.threadId'),
  personId: sql.ref<string>('reader.personId'),
};

/** Of a row named `reader`. */
function unreadCount(context: Context): RawBuilder<number> {
  const unread = deliveredTo(context, OWN_LOG.personId)
    .select('threadLogs.position')
    .where('threadLogs.threadId', '=', OWN_LOG.threadId)
    .where(sql<boolean>`thread_logs.position > reader.read_position and not ${IS_OWN}`)
    .limit(MOST_UNREAD_MESSAGES);
  return sql`(select count(*) from ${unread} unread)`;
}

// Someone who has left must not learn who came after.
const EARLIER_NAMES = sql<string[]>`array(
  select display_name from thread_readers other join users on users.id = other.user_id
  where other.thread_id = threads.id and other.person_id <> reader.person_id
    and other.last_position > 0 and other.joined_at <= reader.last_message_at
  order by other.joined_at, display_name
)`;

function selectSummaries(context: Context, personId: SqlId<string>) {
  return selectThreads(context.db)
    .leftJoin('threadReaders as reader', (join) =>
      join.onRef('reader.threadId', '=', 'threads.id').on('reader.personId', '=', personId),
    )
    .select([
      'reader.personId',
      sql<boolean>`reader.is_muted is true`.as('isMuted'),
      unreadCount(context).as('unread'),
      nestedRow<Message | null>(sql`${selectLog(context, OWN_LOG).limit(1)}`).as('lastMessage'),
      EARLIER_NAMES.as('earlierNames'),
      isWithheldFrom(OWN_LOG.personId, 'threads.listingId').as('isWithheld'),
      sql<string | null>`(
        select name from shared_names told where told.thread_id = threads.id and told.agent_id = reader.person_id
      )`.as('sharedName'),
    ]);
}

type Row = InferResult<ReturnType<typeof selectSummaries>>[number] & { personId: string };

/** What the others are to the reader. */
function roleOfOthers({ kind, sides, personId, agentId }: Row): string {
  const isBuyersAgent = personId === agentId;
  return {
    household: isBuyersAgent ? 'Client' : 'Your agent',
    sellers: idsOf(sides[0] ?? []).includes(personId) ? 'Sellers' : 'Selling',
    agents: isBuyersAgent ? 'Listing agent' : "Buyer's agent",
    visit: 'Host',
  }[kind];
}

function toSummary(row: Row, others = othersAmong(row.sides, row.personId)): ThreadSummary {
  const { visit, personId, sharedName } = row;
  const { address } = row.isWithheld ? WITHHELD : row;
  if (visit && personId !== visit.id) {
    return {
      ...row,
      title: sharedName ?? labelOf(visit),
      subtitle: dotted(sharedName ? labelOf(visit) : 'Visitor', address),
      isAnonymous: visit.anonCode !== null && !sharedName,
    };
  }
  const names = others.length > 0 ? others.map(({ name }) => name) : row.earlierNames;
  return {
    ...row,
    title: listOf(names) || (row.lastMessage ? DELETED_ACCOUNT_LABEL : 'Nobody yet'),
    subtitle: dotted(roleOfOthers(row), address),
    isAnonymous: false,
  };
}

export async function pageOfThreads(
  context: Context,
  userId: string,
  cursor: string | null | undefined,
): Promise<Page<ThreadSummary>> {
  const started = selectSummaries(context, personIdsOf(userId))
    .where('reader.lastPosition', '>', 0)
    .$narrowType<{ personId: string }>();
  const page = await readPage(started, {
    by: 'reader.lastMessageAt',
    id: 'reader.threadId',
    direction: 'desc',
    cursor,
  });
  return mapPage(page, toSummary);
}

export function countUnread(context: Context, userId: string): Promise<{ count: number }> {
  return context.db
    .selectFrom('threadReaders as reader')
    .select(sql<number>`coalesce(sum(${unreadCount(context)}), 0)::integer`.as('count'))
    .where('personId', '=', personIdsOf(userId))
    .whereRef('readPosition', '<', 'lastPosition')
    .where('isMuted', '=', false)
    .executeTakeFirstOrThrow();
}

/** As the host's own list of visitors shows them, which is not at all if they are on the selling side. */
async function agentOfVisitor(
  context: Context,
  { thread: { visit }, personId, isVisitor, isMember }: Conversation,
): Promise<Thread['buyerAgent']> {
  if (!visit?.represented || isVisitor || !isMember) return null;
  const attendee = await findAttendee(context, visit, { userId: personId, seesContact: false });
  return attendee?.buyerAgent ?? null;
}

export async function readThread(context: Context, conversation: Conversation): Promise<Thread> {
  const { thread, threadId, personId, others, isVisitor } = conversation;
  const row = await selectSummaries(context, personId)
    .where('threads.id', '=', threadId)
    .executeTakeFirstOrThrow();
  const blocked = await context.db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('blockerId', '=', personId)
    .where('blockedId', '=', anyOf(idsOf(others)))
    .execute();
  const ownVisit = isVisitor ? thread.visit : null;
  return {
    ...toSummary({ ...row, personId }, others),
    listingId: thread.listingId,
    others: others.map((other) => ({ ...other, isBlocked: idsOf(blocked).includes(other.id) })),
    closedBecause: whyClosed(conversation)?.message ?? null,
    buyerAgent: await agentOfVisitor(context, conversation),
    ownVisit: ownVisit && {
      ...ownVisit,
      hasSharedName: await hasSharedName(context, conversation),
    },
  };
}
