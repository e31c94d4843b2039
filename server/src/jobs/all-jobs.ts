import { parseCronItems, type ParsedCronItem, type TaskList } from 'graphile-worker';
import { features } from '../features';
import { pruneFiles, removeFromBucket } from '../files/store/prune-files';
import type { Services } from '../services';
import type { AnyJob } from './job';

export const ALL_JOBS: AnyJob[] = [
  ...Object.values(features).flatMap((feature) => feature.jobs ?? []),
  pruneFiles,
  removeFromBucket,
];

export function taskList(services: Services, jobs = ALL_JOBS): TaskList {
  const tasks: TaskList = {};
  for (const job of jobs) {
    tasks[job.name] = (payload, { job: { attempts, max_attempts } }) =>
      job.run(
        { now: services.clock.now(), isLastAttempt: attempts >= max_attempts, ...services },
        payload as never,
      );
  }
  return tasks;
}

export function schedules(jobs: AnyJob[]): ParsedCronItem[] {
  return parseCronItems(
    jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
  );
}
