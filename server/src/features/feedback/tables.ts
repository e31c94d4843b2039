import type { Instant } from '@open-house/contract/core/time';
import type { CommentHider } from '@open-house/contract/feedback/comment-notes';
import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    feedback: Omit<Feedback, 'id'> & {
      id: Generated<string>;
      editedAt: Instant;
      commentHiddenBy: Generated<CommentHider[]>;
      isCommentHidden: GeneratedAlways<boolean>;
      agentContext: string | null;
    };
  }
}
