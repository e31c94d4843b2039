import { MAX_TIMELINE_ENTRIES } from '@open-house/contract/contacts/timeline';
import { previewOf } from '@open-house/contract/messages/message';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { timelineSource } from '../contacts/timeline';
import { routeOf } from './conversation';
import { selectLog } from './log';

// A long talk must not push the visits and notes out of the timeline.
const MOST_PER_THREAD = MAX_TIMELINE_ENTRIES / 10;

/** Only threads that the contact is in by name. One under a code stays out, even once the name is shared. */
export const messagesInTimeline = timelineSource(async (context, { contact, visits }) => {
  const { rows: threads } = await sql<{ id: string }>`
    select id from threads where visit_id = ${anyOf(idsOf(visits))}
    union select thread_id from thread_readers where user_id = ${contact.accountId}
  `.execute(context.db);
  const messages = [];
  for (const threadId of idsOf(threads)) {
    const log = selectLog(context, { threadId, personId: contact.agentId });
    messages.push(...(await log.limit(MOST_PER_THREAD).execute()));
  }
  return messages.map((message) => ({
    kind: 'message',
    at: message.sentAt,
    title: `${message.isOwn ? 'You' : (message.senderName ?? contact.name)} wrote`,
    lines: [previewOf(message)],
    route: routeOf(message.threadId),
  }));
});
