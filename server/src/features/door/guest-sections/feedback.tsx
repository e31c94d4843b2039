import { refuse } from '@open-house/contract/core/errors';
import { NOT_CHECKED_IN } from '@open-house/contract/feedback/feedback';
import { readOpinions } from '../../feedback/opinion-fields';
import { saveFeedback } from '../../feedback/save-feedback';
import { FeedbackSection } from '../feedback-form';
import type { GuestSection } from './section';

const MOVED_TO_ACCOUNT = {
  ...NOT_CHECKED_IN,
  message: 'This visit has moved to your account. Copy your comment, and send it from My history.',
};

export const feedback: GuestSection = {
  name: 'feedback',
  show: ({ visit, form, now }) =>
    (visit ?? form) ? (
      <FeedbackSection
        feedback={visit?.feedback ?? null}
        isAnonymous={visit?.anonymous ?? false}
        now={now}
      />
    ) : null,

  async submit(context, form) {
    await saveFeedback(context, {
      event: context.event,
      visitId: context.guestLink.visitId ?? refuse(MOVED_TO_ACCOUNT),
      opinions: readOpinions(form),
      writtenAt: context.now,
    });
  },
};
