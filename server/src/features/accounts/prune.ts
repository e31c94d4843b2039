import { pruneRateLimits } from '../../access/rate-limit';
import type { Job } from '../../jobs/job';

/** Nothing relies on this for safety: each of these is refused from the moment it expires. */
export const pruneExpired: Job<unknown> = {
  name: 'prune-expired',
  schedule: '17 * * * *',
  async run(context) {
    const { db, now } = context;
    await pruneRateLimits(context);
    for (const table of ['oneTimeCodes', 'sessions'] as const)
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  },
};
