import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { AttachmentKind } from '@open-house/contract/messages/message';
import type { AccessRequest } from '../../access/rule';
import type { StoredFile } from '../../files/store/stored-files';
import type { Context } from '../../services';
import { loadGuestLink } from '../door/guest-links';
import { MESSAGES_IN_THE_APP, unclaimedVisitId } from '../door/guest-sections/messages';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { loadAttachment } from '../messages/attachments';
import { loadConversation, type Conversation } from '../messages/conversation';
import { findStartedThread } from '../messages/open-thread';
import { linkHolder, type PrivateLink } from '../private-links/open-link';

export async function loadGuestThread(
  context: Context & { link: PrivateLink },
): Promise<Conversation> {
  const guestLink = await loadGuestLink(context, context.link);
  const visitId = (await unclaimedVisitId(context, guestLink)) ?? refuse(MESSAGES_IN_THE_APP);
  const threadId = (await findStartedThread(context, visitId)) ?? refuse(NOT_FOUND);
  return loadConversation(context, { threadId, personId: visitId });
}

export const guestAttachmentReader =
  (kind: AttachmentKind) =>
  async (request: AccessRequest): Promise<{ attachment: StoredFile }> => {
    const { link } = await linkHolder(GUEST_VISIT)(request);
    const { personId } = await loadGuestThread({ ...request, link });
    return { attachment: await loadAttachment(request, kind, personId) };
  };
