// Reading, muting and blocking. Each is the reader's own affair: nobody else gets so much as a hint.
import { NOT_FOUND, refuseField } from '@open-house/contract/core/errors';
import { sql, type Selectable } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { Conversation } from './conversation';
import type { Reader } from './tables';
import { accountsOf, withdrawUnreadNotices } from './tell-readers';

const isRowOf = ({ threadId, personId }: Reader) =>
  sql<boolean>`thread_id = ${threadId} and person_id = ${personId}`;

export function findReader(
  { db }: Context,
  reader: Reader,
): Promise<Selectable<Tables['threadReaders']> | undefined> {
  return db.selectFrom('threadReaders').selectAll().where(isRowOf(reader)).executeTakeFirst();
}

/** For someone who may have no message yet. */
export async function addReader(
  { db, now }: Context,
  { threadId, personId, isVisitor }: Reader & { isVisitor: boolean },
): Promise<void> {
  const userId = isVisitor ? null : personId;
  await db
    .insertInto('threadReaders')
    .values({ threadId, personId, userId, joinedAt: now, lastMessageAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Refreshes the reader's other devices too. */
function choose(
  request: Context,
  { thread, personId }: Conversation,
  change: (context: Context, accountIds: string[]) => Promise<unknown>,
): Promise<void> {
  return atomically(request, async (context) => {
    const accountIds = await accountsOf(context, thread, [personId]);
    await change(context, accountIds);
    await announce(context, 'messages', accountIds);
  });
}

export function markRead(request: Context, reader: Conversation, position: number): Promise<void> {
  return choose(request, reader, async (context, accountIds) => {
    const read = await context.db
      .updateTable('threadReaders')
      .set({ readPosition: sql`greatest(read_position, least(last_position, ${position}))` })
      .where(isRowOf(reader))
      .returning(sql<boolean>`read_position = last_position`.as('isAll'))
      .executeTakeFirst();
    if (read?.isAll) await withdrawUnreadNotices(context, reader.threadId, accountIds);
  });
}

export function setMuted(request: Context, reader: Conversation, isMuted: boolean): Promise<void> {
  return choose(request, reader, async (context) => {
    await addReader(context, reader);
    await context.db.updateTable('threadReaders').set({ isMuted }).where(isRowOf(reader)).execute();
  });
}

/** Between accounts it holds in every thread. A visitor is their visit, so there it holds for that alone. */
export function setBlocked(
  request: Context,
  reader: Conversation,
  { personId, isBlocked }: { personId: string; isBlocked: boolean },
): Promise<void> {
  if (!idsOf(reader.others).includes(personId)) refuseField('personId', NOT_FOUND);
  const block = { blockerId: reader.personId, blockedId: personId };
  return choose(request, reader, ({ db }) =>
    isBlocked
      ? db
          .insertInto('blocks')
          .values(block)
          .onConflict((conflict) => conflict.doNothing())
          .execute()
      : db
          .deleteFrom('blocks')
          .where((eb) => eb.and(block))
          .execute(),
  );
}
