import type { Instant } from '@open-house/contract/core/time';
import type { CommentHider } from '@open-house/contract/feedback/comment-notes';
import type { ShowingFeedback } from '@open-house/contract/showing-feedback/showing-feedback';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Signature } from '../showings/signature';

declare module '../../db/database' {
  interface Tables {
    showingFeedback: Omit<ShowingFeedback, 'id' | 'agent' | 'commentNotes'> &
      Signature & {
        id: Generated<string>;
        listingId: string;
        eventId: string;
        agentContext: string | null;
        commentHiddenBy: Generated<CommentHider[]>;
        isCommentHidden: GeneratedAlways<boolean>;
      };
    showingFeedbackAsks: { requestId: string; remindAt: Instant | null };
  }
}
