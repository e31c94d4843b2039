import type { Instant } from '@open-house/contract/core/time';
import type { AttachmentKind } from '@open-house/contract/messages/message';
import type { ThreadKind } from '@open-house/contract/messages/thread';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    threads: {
      id: Generated<string>;
      kind: ThreadKind;
      listingId: string | null;
      visitId: string | null;
      agentId: string | null;
      householdId: string | null;
      clientId: string | null;
      hostId: string | null;
      /** `greeted` while a host's first message has no answer. */
      stage: Generated<'empty' | 'greeted' | 'open'>;
    };
    messages: {
      id: string;
      threadId: string;
      senderId: string | null;
      text: string;
      listingId: string | null;
      attachmentKind: AttachmentKind | null;
      fileName: string | null;
      fileId: string | null;
      smallFileId: string | null;
      isHidden: Generated<boolean>;
      sentAt: Instant;
    };
    threadReaders: Reader & {
      userId: string | null;
      joinedAt: Instant;
      lastMessageAt: Instant;
      lastPosition: Generated<number>;
      readPosition: Generated<number>;
      revision: Generated<number>;
      isMuted: Generated<boolean>;
    };
    threadLogs: Reader & { position: number; messageId: string };
    blocks: { blockerId: string; blockedId: string };
    sharedNames: {
      threadId: string;
      agentId: string;
      name: string;
      messageId: string;
      contactId: string | null;
    };
  }
}

export interface Reader {
  threadId: string;
  /** An account's id or, for a visitor, their visit's: nothing here says whose a visit is. */
  personId: string;
}

export type ThreadRow = Selectable<Tables['threads']>;
