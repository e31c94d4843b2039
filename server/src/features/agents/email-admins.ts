import { STATE_NAMES } from '@open-house/contract/core/states';
import { enqueueEach, type Job } from '../../jobs/job';
import { canSend, sendOrRetry } from '../../senders/send-message';
import type { Context } from '../../services';

/** It names nobody, since an email outlives the account that it is about. */
export const applicationEmail: Job<{ to: string; state: string }> = {
  name: 'application-email',
  maxAttempts: 10,
  async run(context, { to, state }) {
    await sendOrRetry(context, {
      channel: 'email',
      to,
      subject: 'An agent is waiting to be verified',
      text: `An agent licensed in ${STATE_NAMES[state]} cannot use their tools until an admin checks their license.\n\n${context.publicUrl}/admin/agents`,
    });
  },
};

/** An admin may seldom open the app, and the agent can do nothing meanwhile. */
export async function emailAdmins(context: Context, state: string): Promise<void> {
  if (!canSend(context, 'email')) return;
  const admins = await context.db
    .selectFrom('users')
    .select('email')
    .where('isAdmin', '=', true)
    .where('emailProvedAt', 'is not', null)
    .execute();
  const emails = admins.flatMap(({ email }) => (email ? { to: email, state } : []));
  await enqueueEach(context, applicationEmail, emails);
}
