import type { Instant } from '@open-house/contract/core/time';
import type { ShowingFeedback } from '@open-house/contract/showing-feedback/showing-feedback';
import type { Generated } from 'kysely';
import type { Signature } from '../showings/signature';

declare module '../../db/database' {
  interface Tables {
    showingFeedback: Omit<ShowingFeedback, 'id' | 'agent'> &
      Signature & {
        id: Generated<string>;
        listingId: string;
        eventId: string;
        isCommentHidden: Generated<boolean>;
      };
    showingFeedbackAsks: { requestId: string; remindAt: Instant | null };
  }
}
