import { HOUR, later } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';
import { takeEmailsToRemind } from '../guest-emails/guest-emails';
import { notifyEach } from '../notifications/notify';
import type { LinkNews } from '../private-links/send-news';
import { takeVisitsToRemind } from '../visits/owners';
import { emailVisitors } from '../visits/tell-visitors';

const REMIND_AFTER = 2 * HOUR;

const reminderAbout = (address: string): LinkNews => ({
  title: `What did you think of ${address}?`,
  body: 'Feedback takes half a minute, and helps you compare homes later.',
});

async function remindGuests(context: Context): Promise<number> {
  const emails = await takeEmailsToRemind(context, later(context.now, -REMIND_AFTER));
  for (const { id, home } of emails) {
    const isUnrated = sql<boolean>`guest_emails.id = ${id}
      and not exists (select from feedback where feedback.visit_id = visits.id)`;
    await emailVisitors(context, isUnrated, reminderAbout(home));
  }
  return emails.length;
}

async function remindAccounts(context: Context): Promise<number> {
  const visits = await takeVisitsToRemind(context, later(context.now, -REMIND_AFTER));
  const unrated = visits.filter(({ hasFeedback }) => !hasFeedback);
  await notifyEach(
    context,
    unrated.map(({ ownerId, eventId, listingId, address }) => ({
      userId: ownerId,
      type: 'feedback_reminder',
      ...reminderAbout(address),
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
  async run(context) {
    await drain(context, remindAccounts);
    await drain(context, remindGuests);
  },
};
