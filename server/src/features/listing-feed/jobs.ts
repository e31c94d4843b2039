import { enqueue, type Job } from '../../jobs/job';
import { atomically } from '../../services';
import { startWalks } from './walks';

/** One request a job, so that other work never waits long and a crash costs one page. */
export const feedStep: Job<object> = {
  name: 'listing-feed-step',
  isSerial: true,
  maxAttempts: 3,
  async run(context) {
    const { feed } = context.operator;
    if (!feed) return;
    // Late, so that an API process never loads what reads a listing.
    const { takeStep } = await import('./take-step');
    for (const runAt of await takeStep({ ...context, feed }))
      await enqueue(context, feedStep, {}, { runAt });
  },
};

export const feedSync: Job<{ sweeps?: boolean }> = {
  name: 'listing-feed-sync',
  schedule: '*/5 * * * *',
  async run(job, { sweeps = false }) {
    const { feed } = job.operator;
    if (!feed) return;
    await atomically({ ...job, feed }, async (context) => {
      await startWalks(context, sweeps);
      await enqueue(context, feedStep, {});
    });
  },
};
