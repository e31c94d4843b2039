import { onePage } from '@open-house/contract/core/reply';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { listingSide } from '../listings/access';
import { attendingAgent } from '../showings/access';
import { showingsChanged } from '../showings/domain-events';
import { feedbackManager, feedbackReader } from './access';
import { askOnce, feedbackReminder } from './ask';
import { giveFeedback, wantsFeedback } from './give-feedback';
import { annotateComment, hideReportedComment, reportComment } from './moderation';
import { feedbackOn, readShowingFeedback } from './read-feedback';

export const showingFeedback = defineFeature(showingFeedbackApi, {
  access: { attendingAgent, listingSide, feedbackReader, feedbackManager },
  handlers: {
    get: async (context) => ({
      feedback: await feedbackOn(context, context.showingRequest),
      isWanted: wantsFeedback(context, context.showingRequest),
    }),
    give: (context) => giveFeedback(context, context.showingRequest, context.input),
    ofListing: async (context) =>
      onePage(await readShowingFeedback(context, { listingId: context.listing.id })),
    annotate: (context) => annotateComment(context, context.input),
    reportAbuse: reportComment,
  },
  jobs: [feedbackReminder],
  subscriptions: [
    hideReportedComment,
    on(showingsChanged, (context, { requests }) => askOnce(context, requests)),
  ],
});
