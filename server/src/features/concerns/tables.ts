import type { ConcernAnswer } from '@open-house/contract/concerns/concern';
import type { FeedbackTag } from '@open-house/contract/feedback/tags';

declare module '../../db/database' {
  interface Tables {
    concernAnswers: ConcernAnswer & { listingId: string };
    answersTold: { visitId: string; tag: FeedbackTag };
  }
}
