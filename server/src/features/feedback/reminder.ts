import { HOUR, later } from '@open-house/contract/core/time';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { notifyEach } from '../notifications/notify';
import { takeVisitsToRemind } from '../visits/owners';

const REMIND_AFTER = 2 * HOUR;

async function remindBatch(context: Context): Promise<number> {
  const visits = await takeVisitsToRemind(context, later(context.now, -REMIND_AFTER));
  const unrated = visits.filter(({ hasFeedback }) => !hasFeedback);
  await notifyEach(
    context,
    unrated.map(({ ownerId, eventId, listingId, address }) => ({
      userId: ownerId,
      type: 'feedback_reminder',
      title: `What did you think of ${address}?`,
      body: 'Feedback takes half a minute, and helps you compare homes later.',
      route: `/feedback?eventId=${eventId}`,
      data: { listingId, eventId },
    })),
  );
  return visits.length;
}

/** A sweep, not a job for each visit, so that it adds nothing to the wait at the door. */
export const feedbackReminder: Job<unknown> = {
  name: 'feedback-reminder',
  schedule: '*/10 * * * *',
  run: (context) => drain(context, remindBatch),
};
