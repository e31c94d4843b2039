import { refuse } from '@open-house/contract/core/errors';
import { ANOTHER_HOST } from '@open-house/contract/messages/thread';
import { lockUser } from '../../access/users';
import { atomically, type Context } from '../../services';
import { loadConversation, type Conversation } from './conversation';
import { addReader } from './reader-choices';
import type { ThreadRow } from './tables';

type Subject = Pick<ThreadRow, 'kind'> & Partial<ThreadRow>;

export async function openThread({ db }: Context, subject: Subject): Promise<{ threadId: string }> {
  return db
    .insertInto('threads')
    .values(subject)
    .onConflict((conflict) =>
      // Changes nothing, and so gives the row that is there.
      conflict.constraint('one_thread_each').doUpdateSet({ kind: subject.kind }),
    )
    .returning('id as threadId')
    .executeTakeFirstOrThrow();
}

export function openHouseholdThread(
  request: Context,
  buyerId: string,
  agentId: string,
): Promise<{ threadId: string }> {
  return atomically(request, async (context) => {
    await lockUser(context, buyerId);
    const membership = await context.db
      .selectFrom('householdMembers')
      .select('householdId')
      .where((eb) => eb.and({ userId: buyerId, leftAt: null }))
      .executeTakeFirst();
    const clients = membership ?? { clientId: buyerId };
    return openThread(context, { kind: 'household', agentId, ...clients });
  });
}

/** The founder's talk with their agent goes on as the household's. */
export async function passThreadsToHousehold(
  { db }: Context,
  { householdId, founderId }: { householdId: string; founderId: string },
): Promise<void> {
  await db
    .updateTable('threads')
    .set({ householdId, clientId: null })
    .where('clientId', '=', founderId)
    .execute();
}

export async function openAgentsThread(
  context: Context,
  between: { listingId: string; agentId: string },
  openerId: string,
): Promise<{ threadId: string }> {
  const { threadId } = await openThread(context, { kind: 'agents', ...between });
  await addReader(context, { threadId, personId: openerId, isVisitor: false });
  return { threadId };
}

export async function openVisitThread(
  context: Context,
  { id: visitId, listingId }: { id: string; listingId: string },
  personId: string,
): Promise<Conversation> {
  const { threadId } = await openThread(context, { kind: 'visit', visitId, listingId });
  const conversation = await loadConversation(context, { threadId, personId });
  return conversation.isMember ? conversation : refuse(ANOTHER_HOST);
}

/** The visit's thread, once someone has written in it. */
export async function findStartedThread(
  { db }: Context,
  visitId: string,
): Promise<string | undefined> {
  const thread = await db
    .selectFrom('threads')
    .select('id')
    .where('visitId', '=', visitId)
    .where('stage', '<>', 'empty')
    .executeTakeFirst();
  return thread?.id;
}
