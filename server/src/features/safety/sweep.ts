import { idsOf } from '../../db/any-of';
import type { Job } from '../../jobs/job';
import { atomically } from '../../services';
import { resumePushes } from '../notifications/push-pauses';
import { forgetPoints } from './points';
import { alertForSilentAgents, pruneTimerChecks, remindOverdueAgents } from './timer';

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
    const expired = await db
      .deleteFrom('alerts')
      .where('expiresAt', '<=', now)
      .returning('id')
      .execute();
    await resumePushes(context, idsOf(expired));
    await pruneTimerChecks(context);
  },
};
