import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { AttachmentKind, Message, MessageInput } from '@open-house/contract/messages/message';
import { WORDS_ONLY } from '@open-house/contract/messages/thread';
import { param, type AccessRequest } from '../../access/rule';
import type { SqlId } from '../../db/sql-id';
import { tidyPdfName } from '../../files/pdf-name';
import { requirePdf } from '../../files/require-pdf';
import type { StoredFile } from '../../files/store/stored-files';
import type { Context } from '../../services';
import { runTask } from '../../tasks/run-task';
import type { Conversation } from './conversation';
import { deliveredTo } from './log';
import { findSent, postMessage } from './post-message';
import { messagePhoto } from './tasks';

export interface Attached {
  attachmentKind: AttachmentKind;
  fileName: string;
  fileId: string;
  smallFileId?: string;
}

async function attach(context: Context, kind: AttachmentKind, file: StoredFile): Promise<Attached> {
  if (kind === 'photo') {
    const sizes = await runTask(context, messagePhoto, { file });
    return { attachmentKind: kind, fileName: 'Photo.jpg', ...sizes };
  }
  await requirePdf(context, file);
  return { attachmentKind: kind, fileName: tidyPdfName(file.name), fileId: file.fileId };
}

export async function postFile(
  context: Context & { conversation: Conversation; file: StoredFile },
  { kind, ...draft }: MessageInput & { kind: AttachmentKind },
): Promise<Message> {
  const { conversation, file } = context;
  if (conversation.isVisitor) refuse(WORDS_ONLY);
  return (
    (await findSent(context, conversation, draft.id)) ??
    postMessage(context, conversation, { ...draft, ...(await attach(context, kind, file)) })
  );
}

/** The file that a request's path names, if its message is in this person's log. */
export async function loadAttachment(
  request: AccessRequest,
  kind: AttachmentKind,
  personId: SqlId<string>,
): Promise<StoredFile> {
  const { size = 'large' } = request.params;
  if (size !== 'small' && size !== 'large') refuse(NOT_FOUND);
  const file = await deliveredTo(request, personId)
    .select(['fileName', 'fileId', 'smallFileId'])
    .where('messages.id', '=', param(request, `${kind}MessageId`))
    .where((eb) => eb.and({ attachmentKind: kind, isHidden: false }))
    .executeTakeFirst();
  const fileId = size === 'small' ? file?.smallFileId : file?.fileId;
  return fileId && file?.fileName ? { fileId, name: file.fileName } : refuse(NOT_FOUND);
}
