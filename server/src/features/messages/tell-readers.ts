import { dotted } from '@open-house/contract/core/words';
import { previewOf, type Message } from '@open-house/contract/messages/message';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { announce, distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { withdrawNotices } from '../notifications/withdraw';
import { labelOf } from '../visits/attendees';
import { findClaim } from '../visits/owners';
import { tellVisitors } from '../visits/tell-visitors';
import { routeOf, type Conversation } from './conversation';
import type { ThreadRow } from './tables';

export interface Recipient {
  id: string;
  isMuted: boolean;
}

/** The accounts behind these people of a thread. A guest has none. */
export async function accountsOf(
  context: Context,
  { visitId }: Pick<ThreadRow, 'visitId'>,
  personIds: string[],
): Promise<string[]> {
  const owner = visitId && personIds.includes(visitId) ? await findClaim(context, visitId) : null;
  return distinctUsers(personIds.map((id) => (id === visitId ? owner?.buyerId : id)));
}

/** A thread has one unread entry in the activity list, however much is written. */
export function withdrawUnreadNotices(
  context: Context,
  threadId: string,
  userIds: string[],
): Promise<void> {
  return withdrawNotices(context, userIds, sql`read_at is null and route = ${routeOf(threadId)}`);
}

function noticeOf({ thread, personId, isVisitor }: Conversation, message: Message): Notice {
  const sender = isVisitor ? thread.visit && labelOf(thread.visit) : message.senderName;
  return {
    type: 'message_received',
    title: dotted(sender, !thread.isHomeWithheld && thread.address),
    body: previewOf(message),
    route: routeOf(thread.id),
    data: { listingId: thread.listingId ?? undefined },
    aboutUserId: isVisitor ? undefined : personId,
  };
}

export async function tellReaders(
  context: Context,
  conversation: Conversation,
  message: Message,
  recipients: Recipient[],
): Promise<void> {
  const { thread, personId } = conversation;
  await announce(context, 'messages', await accountsOf(context, thread, idsOf(recipients)));

  const toTell = idsOf(recipients.filter(({ id, isMuted }) => id !== personId && !isMuted));
  if (toTell.length === 0) return;
  await withdrawUnreadNotices(context, thread.id, await accountsOf(context, thread, toTell));
  const tell = thread.visit && !conversation.isVisitor ? tellVisitors : notify;
  await tell(context, toTell, noticeOf(conversation, message));
}
