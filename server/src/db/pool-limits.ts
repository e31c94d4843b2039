// No process opens more than 12 connections.

export interface PoolLimits {
  general: number;
  /** Kept for the statements of `prepare`. Without them, those share the general ones. */
  prepared?: number;
  queryDeadlineMs: number;
}

/** An API process also has the safety pool, and one connection that listens. */
export const API_POOL: PoolLimits = { general: 6, prepared: 2, queryDeadlineMs: 12_000 };

/** For safety's requests and jobs alone. One of them listens for jobs. */
export const SAFETY_POOL: PoolLimits = { general: 3, queryDeadlineMs: 12_000 };

/** A worker's queue also has a connection for each lane, and one more. */
export const WORKER_POOL: PoolLimits = { general: 5, prepared: 1, queryDeadlineMs: 120_000 };
