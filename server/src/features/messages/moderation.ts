import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { dotted } from '@open-house/contract/core/words';
import { onHiding } from '../moderation/domain-events';
import { fileReport, type AbuseRequest } from '../moderation/file-report';
import { deliveredTo } from './log';
import { reviseLogs } from './revise-logs';
import type { Reader } from './tables';

export const REPORTED_KIND = 'message';

export async function reportMessage(
  request: AbuseRequest,
  { threadId, personId }: Reader,
  messageId: string,
): Promise<void> {
  const inLog = deliveredTo(request, personId)
    .select(['messages.id', 'senderId', 'text', 'fileName'])
    .where('messages.id', '=', messageId)
    .where('messages.threadId', '=', threadId);
  const { id, senderId, text, fileName } = (await inLog.executeTakeFirst()) ?? refuse(NOT_FOUND);
  await fileReport(request, {
    kind: REPORTED_KIND,
    subjectId: id,
    text: dotted(text, fileName && `Attached: ${fileName}`) || "A home's card",
    authorId: senderId,
  });
}

export const hideReportedMessage = onHiding(REPORTED_KIND, async (context, id, isHidden) => {
  await context.db.updateTable('messages').set({ isHidden }).where('id', '=', id).execute();
  await reviseLogs(context, [id]);
});
