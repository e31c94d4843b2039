import { SERVER_FAULT } from '@open-house/contract/core/errors';
import { valuesOf } from '@open-house/contract/core/words';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { idsOf } from '../db/any-of';
import type { Database } from '../db/database';
import { HEARTBEAT_EVERY_MS } from '../jobs/heartbeat';
import { listen } from '../live/listen';
import type { Services } from '../services';
import type { Call, Perform } from './perform';
import { TASK_DONE, TASK_QUEUED, TASKS_AT_ONCE, type Outcome, type TaskLane } from './task';

type Claimed = Call & { id: string };

function claim(db: Database, lane: TaskLane): Promise<Claimed | undefined> {
  const next = db
    .selectFrom('tasks')
    .select('id')
    .where('lane', '=', lane)
    .where('isStarted', '=', false)
    .orderBy('turnAt')
    .limit(1);
  return db
    .updateTable('tasks')
    .set({ isStarted: true })
    .where('id', '=', next.forUpdate())
    .returning(['id', 'name', 'lane', 'request'])
    .executeTakeFirst();
}

/** Tells the requests that wait, for a turn or for these tasks, that this worker lives. Gives their tasks. */
async function beat(db: Database, runningIds: string[]): Promise<{ id: string; lane: TaskLane }[]> {
  // No request waits five minutes, so such a row was left by a process that died.
  const { rows } = await sql<{ id: string; lane: TaskLane }>`
    with wanted as (
      select id, lane from tasks where not is_started or id = any(${runningIds})
    ), left_over as (
      delete from tasks where turn_at < now() - interval '5 minutes' returning id
    ), told as (
      update tasks set heartbeats = heartbeats + 1 where id in (
        select id from tasks where id in (select id from wanted except select id from left_over)
        for update skip locked
      )
    )
    select * from wanted
  `.execute(db);
  return rows;
}

/** Takes the tasks that requests queue. Gives the function that finishes those in hand and stops. */
export async function serveTasks(
  { db, log }: Services,
  databaseUrl: string,
  perform: Perform,
): Promise<() => Promise<void>> {
  const lanes = valuesOf(TASKS_AT_ONCE).map((name) => ({
    name,
    limit: pLimit(TASKS_AT_ONCE[name]),
  }));
  const running = new Map<string, AbortController>();
  const unfinished = new Set<Promise<void>>();
  let isStopping = false;

  function inBackground(work: Promise<void>): void {
    const logged = work.catch((error: unknown) => log.error({ err: error }, 'task queue failed'));
    unfinished.add(logged);
    void logged.then(() => unfinished.delete(logged));
  }

  async function run({ id, ...call }: Claimed): Promise<void> {
    const abandoned = new AbortController();
    running.set(id, abandoned);
    const outcome = await perform(call, abandoned.signal).catch((error: unknown) => {
      log.error({ task: call.name, err: error }, 'task failed');
      return JSON.stringify({ refusal: SERVER_FAULT } satisfies Outcome);
    });
    running.delete(id);
    await db
      .updateTable('tasks')
      .set({ outcome })
      .where('id', '=', id)
      .returning(sql`pg_notify(${TASK_DONE}, id::text)`.as('notified'))
      .execute();
  }

  async function workOff(lane: TaskLane): Promise<void> {
    for (let task; !isStopping && (task = await claim(db, lane));) await run(task);
  }

  function wake(lane: string): void {
    for (const { name, limit } of lanes)
      if (name === lane && limit.pendingCount < limit.concurrency)
        inBackground(limit(workOff, name));
  }

  async function keepAlive(): Promise<void> {
    const runningIds = [...running.keys()];
    const wanted = await beat(db, runningIds);
    for (const id of runningIds) if (!idsOf(wanted).includes(id)) running.get(id)?.abort();
    for (const { lane } of wanted) wake(lane);
  }

  const stopListening = await listen(databaseUrl, {
    channels: { [TASK_QUEUED]: wake },
    onResumed: () => inBackground(keepAlive()),
  });
  const heartbeat = setInterval(() => inBackground(keepAlive()), HEARTBEAT_EVERY_MS);
  return async () => {
    isStopping = true;
    await Promise.all(unfinished);
    clearInterval(heartbeat);
    await Promise.all([stopListening(), ...unfinished]);
  };
}
