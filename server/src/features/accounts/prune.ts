import type { Job } from '../../jobs/job';

/** Nothing relies on this for safety: each of these is refused from the moment it expires. */
export const pruneExpired: Job<unknown> = {
  name: 'prune-expired',
  schedule: '17 * * * *',
  async run({ db, now }) {
    for (const table of ['oneTimeCodes', 'sessions', 'tries'] as const)
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  },
};
