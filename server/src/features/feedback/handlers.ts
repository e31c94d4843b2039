import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import {
  FOR_ANOTHER_VISIT,
  NOT_CHECKED_IN,
  type Feedback,
} from '@open-house/contract/feedback/feedback';
import { hasWaited, originalTime } from '@open-house/contract/visits/original-time';
import { defineFeature } from '../../http/feature';
import type { Context } from '../../services';
import { eventAgent, eventSide, type EventGrant } from '../events/access';
import { visitor, visitorWithCode } from '../visits/access';
import { viewerOf } from '../visits/attendees';
import { findOwnVisit } from '../visits/owners';
import { annotateComment } from './annotate-comment';
import { forgetRemovedComment, hideReportedComment, reportComment } from './moderation';
import { feedbackReminder } from './reminder';
import { saveFeedback } from './save-feedback';

async function save(
  context: Context & EventGrant & { input: Input<typeof feedbackApi.save> },
): Promise<Feedback> {
  const { event, caller, now } = context;
  const { visitId, createdAt, sentAt, ...opinions } = context.input;
  const visit = (await findOwnVisit(context, event.id, caller.id)) ?? refuse(NOT_CHECKED_IN);
  if (visitId && visitId !== visit.id) refuse(FOR_ANOTHER_VISIT);
  const times = { madeAt: createdAt, sentAt };
  const writtenAt = originalTime(times, now);
  const datedAt = !visit.anonymous || hasWaited(times, now) ? writtenAt : now;
  return saveFeedback(context, { event, visitId: visit.id, opinions, writtenAt, datedAt });
}

export const feedback = defineFeature(feedbackApi, {
  access: { visitor, visitorWithCode, eventSide, eventAgent },
  handlers: {
    save,
    saveByCode: save,
    annotate: (context) => annotateComment(context, context.params.visitId, context.input),
    reportAbuse: (context) => reportComment(context, context.params.visitId, viewerOf(context)),
  },
  jobs: [feedbackReminder],
  subscriptions: [hideReportedComment, forgetRemovedComment],
});
