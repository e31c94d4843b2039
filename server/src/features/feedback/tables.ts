import type { Instant } from '@open-house/contract/core/time';
import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { Generated } from 'kysely';

declare module '../../db/database' {
  interface Tables {
    feedback: Omit<Feedback, 'id'> & {
      id: Generated<string>;
      editedAt: Instant;
      isCommentHidden: Generated<boolean>;
    };
  }
}
