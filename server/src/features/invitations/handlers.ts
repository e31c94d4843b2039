import { defineFeatureWithoutApi } from '../../http/feature';
import type { Job } from '../../jobs/job';

const pruneInvitations: Job<unknown> = {
  name: 'prune-invitations',
  schedule: '17 * * * *',
  async run({ db, now }) {
    await db.deleteFrom('invitations').where('expiresAt', '<=', now).execute();
  },
};

export const invitations = defineFeatureWithoutApi({ jobs: [pruneInvitations] });
