import { later } from '@open-house/contract/core/time';
import type { Job } from '../../jobs/job';
import { atomically } from '../../services';
import { forgetPoints } from './points';
import { alertForSilentAgents, remindOverdueAgents } from './timer';
import { TIMER_LIFETIME } from './watch';

/** Runs the timers on the server, so that they work when the agent's phone is dead. */
export const safetySweep: Job<unknown> = {
  name: 'safety-sweep',
  schedule: '* * * * *',
  lane: 'urgent',
  async run(context) {
    const { db, now } = context;
    await alertForSilentAgents(context);
    await atomically(context, remindOverdueAgents);
    await forgetPoints(context);
    await db.deleteFrom('alerts').where('expiresAt', '<=', now).execute();
    await db
      .deleteFrom('timerChecks')
      .where('eventEnd', '<', later(now, -TIMER_LIFETIME))
      .execute();
  },
};
