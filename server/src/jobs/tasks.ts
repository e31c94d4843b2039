import { parseCronItems, type ParsedCronItem, type Task, type TaskList } from 'graphile-worker';
import { features } from '../features';
import type { Services } from '../services';
import type { AnyJob } from './job';
import { takeTurn } from './turns';

export const ALL_JOBS = Object.values(features).flatMap((feature) => feature.jobs ?? []);

export function taskList(services: Services, jobs = ALL_JOBS): TaskList {
  const tasks: TaskList = {};
  for (const job of jobs) {
    const task: Task = (payload, { job: { attempts, max_attempts } }) =>
      job.run(
        { now: services.clock.now(), isLastAttempt: attempts >= max_attempts, ...services },
        payload as never,
      );
    tasks[job.name] = job.lane === 'bulk' ? (...args) => takeTurn(() => task(...args)) : task;
  }
  return tasks;
}

export function schedules(jobs: AnyJob[]): ParsedCronItem[] {
  return parseCronItems(
    jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
  );
}
