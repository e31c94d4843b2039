// Each reader has a log of their own, so joining, leaving and blocking leave no gap for anyone to notice.
import type { Page } from '@open-house/contract/core/reply';
import type { Instant } from '@open-house/contract/core/time';
import { MESSAGES_PER_PAGE, type Message } from '@open-house/contract/messages/message';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/database';
import { nestedInstant } from '../../db/nested';
import { readCursor, toCursor } from '../../db/paging';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { listingCardOf } from '../listings/card';
import { maySeeActivity } from '../parties/selling-side';
import type { Reader } from './tables';

/**
 * False for a housemate on the selling side of the home on the card of a row named `messages`. The
 * agent does get it, since the client addressed it to them by name.
 */
export function maySeeCard(personId: SqlId): RawBuilder<boolean> {
  return sql`(messages.listing_id is null or messages.sender_id = ${personId} or (
    select about.kind <> 'household' or about.agent_id = ${personId}
      or ${maySeeActivity(personId, sql.ref('messages.listingId'))}
    from threads about where about.id = messages.thread_id
  ))`;
}

export const IS_OWN = sql<boolean>`coalesce(
  messages.sender_id, (select visit_id from threads about where about.id = messages.thread_id)
) = thread_logs.person_id`;

type Delivered<Row> = SelectQueryBuilder<Tables, 'threadLogs' | 'messages', Row>;

export function deliveredTo(
  { db }: Pick<Context, 'db'>,
  personId: SqlId<string>,
): Delivered<object> {
  return db
    .selectFrom('threadLogs')
    .innerJoin('messages', 'messages.id', 'threadLogs.messageId')
    .where('threadLogs.personId', '=', personId)
    .where(maySeeCard(sql.ref('threadLogs.personId')));
}

/** Newest first. */
export function selectLog(
  context: Pick<Context, 'db' | 'now'>,
  { threadId, personId }: Record<keyof Reader, SqlId<string>>,
): Delivered<Message> {
  return deliveredTo(context, personId)
    .where('threadLogs.threadId', '=', threadId)
    .select([
      'messages.id',
      'messages.threadId',
      'threadLogs.position',
      'messages.isHidden',
      IS_OWN.as('isOwn'),
      nestedInstant<Instant>('messages.sentAt').as('sentAt'),
      sql<string | null>`(select display_name from users where id = sender_id)`.as('senderName'),
      sql<string>`case when is_hidden then '' else text end`.as('text'),
      sql<Message['attachment']>`case when not is_hidden and file_id is not null
        then json_build_object('kind', attachment_kind, 'name', file_name) end`.as('attachment'),
      sql<Message['home']>`case
        when not is_hidden and (select is_public from listings where id = messages.listing_id)
        then ${listingCardOf('messages.listingId', context.now)} end`.as('home'),
    ])
    .orderBy('threadLogs.position', 'desc');
}

export function findMessage(
  context: Context,
  reader: Reader,
  messageId: string,
): Promise<Message | undefined> {
  return selectLog(context, reader).where('messages.id', '=', messageId).executeTakeFirst();
}

/** It walks the log's own key, so a page costs the same however long the thread is. */
export async function pageOfMessages(
  context: Context,
  reader: Reader,
  { cursor, after }: { cursor?: string | null; after?: number | null },
): Promise<Page<Message>> {
  const { afterKey: before } = readCursor(cursor, 'integer');
  const rows = await selectLog(context, reader)
    .where('threadLogs.position', '>', after ?? 0)
    .$if(before !== undefined, (log) => log.where('threadLogs.position', '<', Number(before)))
    .limit(MESSAGES_PER_PAGE + 1)
    .execute();
  const items = rows.slice(0, MESSAGES_PER_PAGE);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: toCursor(last && last.id + last.position) };
}
