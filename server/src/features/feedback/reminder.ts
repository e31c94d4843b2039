import { HOUR, later } from '@open-house/contract/core/time';
import type { Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';
import { takeVisitsToRemind } from '../visits/owners';

const REMIND_AFTER = 2 * HOUR;

async function remindBatch(context: Context): Promise<number> {
  const visits = await takeVisitsToRemind(context, later(context.now, -REMIND_AFTER));
  for (const { ownerId, eventId, listingId, address, hasFeedback } of visits) {
    if (hasFeedback) continue;
    await notify(context, [ownerId], {
      type: 'feedback_reminder',
      title: `What did you think of ${address}?`,
      body: 'Feedback takes half a minute, and helps you compare homes later.',
      route: `/feedback?eventId=${eventId}`,
      data: { listingId, eventId },
    });
  }
  return visits.length;
}

/** A sweep, not a job for each visit, so that it adds nothing to the wait at the door. */
export const feedbackReminder: Job<unknown> = {
  name: 'feedback-reminder',
  schedule: '*/10 * * * *',
  async run(context) {
    while ((await atomically(context, remindBatch)) > 0);
  },
};
