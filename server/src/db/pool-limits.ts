// No process opens more than 12 connections.

export interface PoolLimits {
  general: number;
  /** Kept for the statements of `prepare`. Without them, those share the general ones. */
  prepared?: number;
  queryDeadlineMs: number;
  /** How long a connection that is not in use stays open. */
  idleMs?: number;
}

/** An API process also has the safety pool, and one connection that listens. */
export const API_POOL: PoolLimits = { general: 5, prepared: 3, queryDeadlineMs: 12_000 };

/** For safety's requests and jobs alone. One of them listens for jobs. */
export const SAFETY_POOL: PoolLimits = { general: 3, queryDeadlineMs: 12_000 };

/** A worker also has three connections for its jobs' queue, one that listens, and four threads. */
export const WORKER_POOL: PoolLimits = { general: 3, prepared: 1, queryDeadlineMs: 120_000 };

/** Closed between tasks, so that a failover leaves an idle thread no dead connection. */
export const TASK_THREAD_POOL: PoolLimits = { general: 1, queryDeadlineMs: 120_000, idleMs: 2_000 };
