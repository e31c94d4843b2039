import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { refuse, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { NO_WORKER, WORKER_BUSY } from '@open-house/contract/core/file-errors';
import { MINUTE } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import type { StoredFile } from '../files/store/stored-files';
import { HEARTBEAT_EVERY_MS } from '../jobs/heartbeat';
import type { Context } from '../services';
import { TASK_QUEUED, type AnyTask, type Outcome, type Task } from './task';

/** Within the five minutes that the app waits for a file. */
const DEADLINE_MS = 4 * MINUTE;
const MOST_MISSED_HEARTBEATS = 6;
/** All who are not signed in count as one account. */
const MOST_WAITING_BY_ONE_ACCOUNT = 250;

const waiting = new Map<string, AbortController>();

/** For the listener of `TASK_DONE`. A request that misses the call finds out at its next look. */
export const wakeRequest = (taskId: string): void => waiting.get(taskId)?.abort();

async function queue(context: Context, id: string, task: AnyTask, given: object): Promise<void> {
  const { db, now, caller } = context;
  const { name, lane } = task;
  const callerId = caller?.id ?? null;
  const { ahead } = await db
    .selectFrom('tasks')
    .select(db.fn.countAll<number>().as('ahead'))
    .where('callerId', 'is not distinct from', callerId)
    .executeTakeFirstOrThrow();
  if (ahead >= MOST_WAITING_BY_ONE_ACCOUNT) refuse(TOO_MANY_TRIES);
  // Each of an account's tasks stands further back, so that someone else's first overtakes them.
  const turnAt = sql<string>`now() + ${ahead} * interval '1 second'`;
  await db
    .insertInto('tasks')
    .values({
      id,
      name,
      lane,
      callerId,
      turnAt,
      request: JSON.stringify({ now, caller, ...given }),
    })
    .returning(sql`pg_notify(${TASK_QUEUED}, lane)`.as('notified'))
    .execute();
}

async function outcomeOf({ db }: Context, id: string, done: AbortSignal): Promise<Outcome> {
  const deadline = performance.now() + DEADLINE_MS;
  const look = db.selectFrom('tasks').select(['outcome', 'heartbeats']).where('id', '=', id);
  for (let heartbeats = 0, missed = 0; missed < MOST_MISSED_HEARTBEATS;) {
    await setTimeout(HEARTBEAT_EVERY_MS, null, { signal: done }).catch(() => {});
    const task = await look.executeTakeFirst();
    if (!task) break;
    if (task.outcome) return JSON.parse(task.outcome) as Outcome;
    if (performance.now() > deadline) return { refusal: WORKER_BUSY };
    missed = task.heartbeats > heartbeats ? 0 : missed + 1;
    ({ heartbeats } = task);
  }
  return { refusal: NO_WORKER };
}

/**
 * Has the worker run a task, and waits for its result or its refusal, holding no connection. The
 * task's context has this one's `now` and `caller`, and `given`. What goes either way must survive
 * as JSON, except that a file's content comes back as a stored file for the handler to answer with.
 */
export async function runTask<C extends Context, Result>(
  context: Context & NoInfer<Pick<C, 'caller'>>,
  task: Task<C, Result>,
  given: NoInfer<Omit<C, keyof Context>>,
): Promise<Result extends FileContent ? StoredFile : Result> {
  if (context.db.isTransaction) throw new Error('A transaction cannot wait for a task.');
  const [id, done] = [randomUUID(), new AbortController()];
  waiting.set(id, done);
  try {
    await queue(context, id, task, given);
    const { result, refusal } = await outcomeOf(context, id, done.signal);
    return refusal ? refuse(refusal, refusal.fields) : (result as never);
  } finally {
    waiting.delete(id);
    await context.db.deleteFrom('tasks').where('id', '=', id).execute();
  }
}
