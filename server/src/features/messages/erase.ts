import { sql, type RawBuilder } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { removeUnusedFiles } from '../../files/store/prune-files';
import type { Context } from '../../services';
import { removeFiledContacts } from '../contacts/file-clients';
import { dropCases } from '../moderation/file-report';
import { REPORTED_KIND } from './moderation';
import { reviseLogs } from './revise-logs';

async function eraseMessages(context: Context, which: RawBuilder<boolean>): Promise<void> {
  const { db } = context;
  const messages = await db
    .selectFrom('messages')
    .select(['id', 'fileId', 'smallFileId'])
    .where(which)
    .execute();
  if (messages.length === 0) return;
  const ids = idsOf(messages);
  await reviseLogs(context, ids);
  await dropCases(context, REPORTED_KIND, ids);
  await db.deleteFrom('messages').where('id', '=', anyOf(ids)).execute();
  const fileIds = messages.flatMap(({ fileId, smallFileId }) => [fileId ?? [], smallFileId ?? []]);
  await removeUnusedFiles(context, fileIds.flat());
}

const inThreads = (which: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`thread_id = any(array(select id from threads where ${which}))`;

async function forgetBlocks({ db }: Context, personId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerId: personId, blockedId: personId }))
    .execute();
}

/** All that an account wrote by name, and the threads that were its alone. */
export async function eraseAccountsMessages(context: Context, userId: string): Promise<void> {
  await eraseMessages(context, sql`sender_id = ${userId}`);
  await eraseMessages(context, inThreads(sql`${userId} in (agent_id, client_id)`));
  await forgetBlocks(context, userId);
}

export async function eraseVisitsThread(context: Context, visitId: string): Promise<void> {
  await eraseMessages(context, inThreads(sql`visit_id = ${visitId}`));
  await forgetBlocks(context, visitId);
}

/**
 * For a deleted account. What it wrote under a code stays just as it is, since a host who saw that
 * change could tie the code to whichever name went at the same moment.
 */
export async function eraseVisitorsName(context: Context, visitIds: string[]): Promise<void> {
  const named = sql`select id from visits where id = ${anyOf(visitIds)} and not anonymous`;
  await eraseMessages(context, inThreads(sql`visit_id in (${named})`));

  const shared = await context.db
    .selectFrom('sharedNames')
    .select(['messageId as id', 'contactId'])
    .where(inThreads(sql`visit_id = ${anyOf(visitIds)}`))
    .execute();
  await eraseMessages(context, sql`id = ${anyOf(idsOf(shared))}`);
  for (const { contactId: id } of shared) if (id) await removeFiledContacts(context, { id });
}
