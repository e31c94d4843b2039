// A task is heavy work that the worker does while a request waits. Unlike a job, it has a result,
// runs at most once, and goes away with its request.
import type { FieldErrors, Refusal } from '@open-house/contract/core/errors';
import type { Context } from '../services';

export const TASK_QUEUED = 'task_queued';
export const TASK_DONE = 'task_done';

/** How many of a lane's tasks one worker runs at once. No lane waits for another. */
export const TASKS_AT_ONCE = { documents: 2, photos: 1, imports: 1 };
export type TaskLane = keyof typeof TASKS_AT_ONCE;

export interface Task<C, Result> {
  name: string;
  lane: TaskLane;
  /** Use `import()` here, so that only the worker loads the libraries that the work needs. */
  load: () => Promise<(context: C) => Promise<Result>>;
}

export type AnyTask = Task<never, unknown>;

export interface Outcome {
  result?: unknown;
  refusal?: Refusal & { fields?: FieldErrors };
}

/** List it in its feature's `tasks`, and call it with `runTask`. */
export function defineTask<C extends Context, Result>(task: Task<C, Result>): Task<C, Result> {
  return task;
}
