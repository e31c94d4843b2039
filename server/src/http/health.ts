import { API_PREFIX } from '@open-house/contract/core/endpoint';
import { later } from '@open-house/contract/core/time';
import type { FastifyInstance } from 'fastify';
import { poolUsageOf, type Database } from '../db/database';
import { isAnyJobLate } from '../jobs/queues';
import { ALL_JOBS } from '../jobs/all-jobs';
import type { ServicesByPool } from './mount';

const SAFETY_JOB_LATE_MS = 30_000;
const SAFETY_JOBS = ALL_JOBS.flatMap(({ name, lane }) => (lane === 'urgent' ? name : []));

export const PROBLEMS = ['database_down', 'pool_full', 'safety_jobs_late'] as const;
type Problem = (typeof PROBLEMS)[number];

export type HealthCheck = () => Promise<Problem[]>;

function isFull(db: Database): boolean {
  const { max, busy, waiting } = poolUsageOf(db);
  return busy >= max && waiting > 0;
}

/** For a probe, which must not wait in the very line that it reports on. */
export function freeDatabase({ ordinary, urgent }: ServicesByPool): Database {
  const { max, busy } = poolUsageOf(ordinary.db);
  return busy < max ? ordinary.db : urgent.db;
}

async function findProblems(pools: ServicesByPool): Promise<Problem[]> {
  const problems: Problem[] = [];
  if (Object.values(pools).some(({ db }) => isFull(db))) problems.push('pool_full');
  const dueBy = later(pools.ordinary.clock.now(), -SAFETY_JOB_LATE_MS);
  try {
    if (await isAnyJobLate({ db: freeDatabase(pools) }, SAFETY_JOBS, dueBy))
      problems.push('safety_jobs_late');
  } catch {
    problems.push('database_down');
  }
  return problems;
}

/** Callers share one check at a time, so that no number of them can take safety's connections. */
export function createHealthCheck(pools: ServicesByPool): HealthCheck {
  let underWay: Promise<Problem[]> | undefined;
  return () => (underWay ??= findProblems(pools).finally(() => (underWay = undefined)));
}

/** A degraded process still takes panic alerts, so only a pager, which adds `?strict`, gets 503 for it. */
export function mountHealth(app: FastifyInstance, checkHealth: HealthCheck): void {
  app.get<{ Querystring: { strict?: string } }>(
    `${API_PREFIX}/health`,
    async ({ query }, response) => {
      const problems = await checkHealth();
      if (problems.includes('database_down'))
        return response
          .status(503)
          .send({ code: 'database_down', message: 'PostgreSQL is unreachable.' });
      if (problems.length === 0) return { status: 'ok' };
      return response
        .status(query.strict === undefined ? 200 : 503)
        .send({ status: 'degraded', problems });
    },
  );
}
